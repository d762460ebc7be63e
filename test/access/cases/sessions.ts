import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { always, SIGNED_IN } from '../answers.ts';

const ITS_OWNER = { ...always('ignored'), signedOut: 401, participant: 200, expiredMember: 200 };

export const cases = [
  accessCase(api.listDevices, SIGNED_IN, () => ({})),
  accessCase(api.nameDevice, SIGNED_IN, () => ({ body: { name: 'Pixel 9' } })),
  accessCase(api.signOutDevice, ITS_OWNER, async ({ participant }) => ({
    id: (await participant.call(api.listDevices, {})).items[0]?.id ?? '',
  })),
  accessCase(api.signOutEverywhere, SIGNED_IN, () => ({})),
];
