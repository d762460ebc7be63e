import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { ANYONE } from '../answers.ts';

export const cases = [
  accessCase(api.getHealth, ANYONE, () => ({})),
  accessCase(api.getOpenApi, ANYONE, () => ({})),
];
