import { endpoint } from '../../endpoint.ts';
import { record, words } from '../../fields.ts';

export const getOperator = endpoint({
  method: 'GET',
  path: '/operator',
  access: 'public',
  summary: 'Who runs this server and answers for its data, if they have said',
  reply: record({ name: words().nullable(), email: words().nullable() }),
});
