import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, from which a file can be saved or sent. Its name's ending gives its type. */
export async function saveFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  // It stays in the cache, because the app that is chosen may read it after the sheet has closed.
  const file = new File(Paths.cache, 'exports', name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { dialogTitle: name });
}
