import { api } from '@league/contract';
import { route } from '../../http/route.ts';

export const privacyRoutes = [
  route(api.getOperator, ({ settings }) => ({
    name: settings.OPERATOR_NAME ?? null,
    email: settings.OPERATOR_EMAIL ?? null,
  })),
];
