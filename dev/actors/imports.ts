import { api, type ImportedDraft, type ImportPreview, type Reply } from '@league/contract';
import type { StagedClub } from './clubs.ts';

type List = string | Uint8Array;

const bytesOf = (list: List): Uint8Array<ArrayBuffer> =>
  typeof list === 'string' ? new TextEncoder().encode(list) : new Uint8Array(list);

export function previewList({ id, admin }: StagedClub, list: List): Promise<ImportPreview> {
  return admin.call(api.previewImport, { id, body: bytesOf(list) });
}

export function importList(
  { id, admin }: StagedClub,
  list: List,
  draft?: ImportedDraft,
): Promise<Reply<typeof api.importMembers>> {
  return admin.call(api.importMembers, { id, query: draft, body: bytesOf(list) });
}

/** Someone who plays under their name alone. */
export function addByName(
  { id, admin }: StagedClub,
  name: string,
  email = '',
): Promise<{ id: string }> {
  return admin.call(api.addMember, { id, body: { name, email } });
}
