import { printAsync } from 'expo-print';
import { showFailure } from './Toasts';

const A4_IN_POINTS = { width: 595, height: 842 };

export function printPage(html: string): void {
  printAsync({ html, ...A4_IN_POINTS }).catch((failure: unknown) => {
    // iOS rejects when its dialog is closed without printing.
    if ((failure as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') showFailure(failure);
  });
}
