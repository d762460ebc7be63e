export const OUT_OF_REACH = { inert: true };

export function borrowFocus(): () => void {
  const opener = document.activeElement as HTMLElement | null;
  return () => {
    if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
  };
}

export function focusOn(heading: HTMLElement): void {
  // A field in the sheet may have it already.
  if (document.activeElement?.closest('[role=dialog]')) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}
