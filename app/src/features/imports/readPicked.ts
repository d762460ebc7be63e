import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The picker's copy holds people's emails, so it is not left in the cache. */
export async function readPicked({ uri }: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  const copy = new File(uri);
  const bytes = await copy.bytes();
  copy.delete();
  return bytes;
}
