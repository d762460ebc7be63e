/** expo-print would print the screen, so the page goes into a frame of its own. */
export function printPage(html: string): void {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}
