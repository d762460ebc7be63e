import { api, Refusal } from '@league/contract';
import { openApiDocument } from '@league/contract/openapi';
import { sql } from 'kysely';
import { route } from '../../http/route.ts';

const document = openApiDocument();

export const systemRoutes = [
  route(api.getOpenApi, () => document),

  route(api.getHealth, async ({ db }) => {
    await sql`select`.execute(db).catch(() => {
      throw new Refusal('unavailable', 'The database is not answering');
    });
    return { status: 'ok' as const };
  }),
];
