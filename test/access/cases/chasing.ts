import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { ADMINS, SIGNED_IN } from '../answers.ts';
import { ofClub } from '../scene.ts';

export const cases = [
  accessCase(api.getReminders, SIGNED_IN, () => ({})),
  accessCase(api.setReminder, SIGNED_IN, () => ({ body: { kind: 'unplayed', isOn: false } })),
  accessCase(api.listPlayersBehind, ADMINS, ofClub),
];
