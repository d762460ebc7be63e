import type { PictureKind } from '@league/contract';

export interface PickedPicture {
  /** For a preview. It may not outlast this run of the app. */
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PhotoPicker {
  /** A picture from the library, resized for its kind and in a format that the server takes. */
  pick: (kind: PictureKind) => Promise<PickedPicture | 'cancelled' | 'denied' | 'unreadable'>;
  /** Opens the place where a denied permission can be given. */
  openSettings: () => Promise<void>;
}
