import { endpoint } from '../../endpoint.ts';
import { id, record, whole } from '../../fields.ts';
import { LIMITS } from '../../limits.ts';
import { importedDraft, importPreview } from './schemas.ts';

const upload = { maxBytes: LIMITS.importBytes };

export const previewImport = endpoint({
  method: 'POST',
  path: '/clubs/:id/imports/preview',
  access: 'admin',
  summary: 'What importing a member list (CSV, xlsx or pasted rows) would do. Changes nothing',
  upload,
  reply: importPreview,
});

export const importMembers = endpoint({
  method: 'POST',
  path: '/clubs/:id/imports',
  access: 'admin',
  summary: 'Imports a whole member list. With a name and a sport, also drafts its boxes or ladder',
  query: importedDraft.partial(),
  upload,
  reply: record({ added: whole(), competitionId: id().nullable() }),
});
