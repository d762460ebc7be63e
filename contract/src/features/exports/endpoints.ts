import { endpoint } from '../../endpoint.ts';
import { choice, record } from '../../fields.ts';
import { EXPORT_FORMATS, EXPORT_SUBJECTS } from './schemas.ts';

export const exportClub = endpoint({
  method: 'GET',
  path: '/clubs/:id/export',
  access: 'admin',
  summary: "The club's members, results or tables as a spreadsheet, whatever its subscription",
  query: record({ subject: choice(EXPORT_SUBJECTS), format: choice(EXPORT_FORMATS) }),
  produces: 'application/octet-stream',
});

export const exportMyData = endpoint({
  method: 'GET',
  path: '/me/export',
  access: 'user',
  summary: 'What is stored about you, in every club, as a file',
  produces: 'application/json',
});
