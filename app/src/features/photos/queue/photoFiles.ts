import { File, Paths } from 'expo-file-system';

// The system empties the cache directory when it is short of room, but never this one.
const fileOf = (name: string): File => new File(Paths.document, 'queued-photos', `${name}.jpg`);

export async function keepFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = fileOf(name);
  file.create({ intermediates: true });
  await file.write(bytes);
}

export async function readFile(name: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const file = fileOf(name);
  return file.exists ? file.bytes() : undefined;
}

export function deleteFile(name: string): Promise<void> {
  const file = fileOf(name);
  if (file.exists) file.delete();
  return Promise.resolve();
}

/** Never stored, because iOS moves the document directory when the app is updated. */
export function useFileUri(name: string): string | undefined {
  return fileOf(name).uri;
}
