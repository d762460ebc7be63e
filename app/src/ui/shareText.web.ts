import { setStringAsync } from 'expo-clipboard';
import { showFailure, showToast } from './Toasts';

/** Most desktop browsers have no share sheet, so there the text is copied. */
export function shareText(text: string): void {
  // Closing the sheet without sharing rejects, and is no failure.
  if ('share' in navigator) navigator.share({ text }).catch(() => undefined);
  else setStringAsync(text).then(() => showToast('Copied, ready to paste'), showFailure);
}
