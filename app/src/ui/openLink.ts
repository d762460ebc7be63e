import { Linking } from 'react-native';
import { showWarning } from './Toasts';

/** A tablet, for one, has nothing that can make a call. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showWarning({ title: 'No app on this device can open that' }));
}
