import { api } from '@league/contract';
import { openApiDocument } from '@league/contract/openapi';
import { databaseOutage, isAnswering } from '../../db/outage.ts';
import { route } from '../../http/route.ts';

const document = openApiDocument();

export const systemRoutes = [
  route(api.getOpenApi, () => document),

  route(api.getHealth, async ({ db }) => {
    if (!(await isAnswering(db))) throw databaseOutage();
    return { status: 'ok' as const };
  }),
];
