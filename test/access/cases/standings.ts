import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { MEMBERS } from '../answers.ts';
import { ofBox } from '../scene.ts';

export const cases = [
  accessCase(api.getTable, MEMBERS, ofBox),
  accessCase(api.getGrid, MEMBERS, ofBox),
];
