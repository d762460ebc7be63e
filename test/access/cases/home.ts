import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { MEMBERS } from '../answers.ts';
import { ofClub } from '../scene.ts';

export const cases = [accessCase(api.getHome, MEMBERS, ofClub)];
