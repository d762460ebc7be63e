import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { ADMINS, SIGNED_IN } from '../answers.ts';

export const cases = [
  accessCase(api.exportClub, ADMINS, ({ club }) => ({
    id: club.id,
    query: { subject: 'results', format: 'csv' },
  })),
  accessCase(api.exportMyData, SIGNED_IN, () => ({})),
];
