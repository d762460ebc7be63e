/** Stands where a phone would show a prompt of its own. Resolves with the answer that is chosen. */
export function askInDialog<Answer>(
  question: string,
  answers: Record<string, Answer>,
): Promise<Answer> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = question;
  dialog.style.cssText =
    'top: 16px; display: grid; gap: 8px; border-radius: 16px; font: 16px system-ui';
  dialog.append(question);

  return new Promise((resolve) => {
    for (const [label, answer] of Object.entries(answers)) {
      const button = dialog.appendChild(document.createElement('button'));
      button.textContent = label;
      button.style.cssText = 'min-height: 44px; font: inherit';
      button.onclick = () => {
        dialog.remove();
        resolve(answer);
      };
    }
    document.body.append(dialog);
    dialog.show();
  });
}
