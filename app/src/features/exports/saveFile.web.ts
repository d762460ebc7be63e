import { MINUTE_MS } from '@league/rules';

export function saveFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  link.download = name;
  link.click();
  // Safari asks before it downloads, and needs the address until it is answered.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return Promise.resolve();
}
