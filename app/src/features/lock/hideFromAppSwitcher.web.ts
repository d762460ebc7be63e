/** A page has no say in the browser's previews of its tabs. */
export function hideFromAppSwitcher(): () => void {
  return () => undefined;
}
