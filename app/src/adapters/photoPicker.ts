import { LONGEST_SIDE, type PictureKind } from '@league/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoPicker, PickedPicture } from '../ports/photoPicker';

export const photoPicker: PhotoPicker = {
  async pick(kind) {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: kind === 'profile',
      aspect: [1, 1],
    });
    return assets?.[0] ? shrink(assets[0], kind).catch(() => 'unreadable' as const) : 'cancelled';
  },
  openSettings: () => Linking.openSettings(),
};

/** A camera's file can be HEIC, which the server can't read, and is often past its limit. */
async function shrink(
  { uri, width, height }: ImagePickerAsset,
  kind: PictureKind,
): Promise<PickedPicture> {
  const side = LONGEST_SIDE[kind];
  const editor = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > side)
      editor.resize(width > height ? { width: side } : { height: side });
    const image = await editor.renderAsync();
    const format = kind === 'logo' ? SaveFormat.PNG : SaveFormat.JPEG;
    const saved = await image
      .saveAsync({ format, compress: 0.85, base64: true })
      .finally(() => image.release());
    const bytes = Uint8Array.from(atob(saved.base64 ?? ''), (byte) => byte.charCodeAt(0));
    return { uri: saved.uri, bytes };
  } finally {
    editor.release();
  }
}
