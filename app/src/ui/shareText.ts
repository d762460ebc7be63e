import { Share } from 'react-native';
import { showFailure } from './Toasts';

export function shareText(message: string): void {
  Share.share({ message }).catch(showFailure);
}
