import { api } from '@league/contract';
import { route } from '../../http/route.ts';
import { importMembers } from './importMembers.ts';
import { previewImport } from './planImport.ts';

export const importRoutes = [
  route(api.previewImport, (ctx, { body }) => previewImport(ctx, body)),
  route(api.importMembers, (ctx, { body, query }) => importMembers(ctx, body, query)),
];
