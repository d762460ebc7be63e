import { photoPicker } from '@league/app/adapters/photoPicker.ts';
import type { PhotoPicker } from '@league/app/ports/photoPicker.ts';

const DENIED = 'stand-in:photo-library-denied';

/** The real picker, which a browser never denies. Setting that key denies it until Settings opens. */
export const deniablePhotoPicker: PhotoPicker = {
  pick: async (kind) => (sessionStorage.getItem(DENIED) ? 'denied' : photoPicker.pick(kind)),
  openSettings: () => Promise.resolve(sessionStorage.removeItem(DENIED)),
};
