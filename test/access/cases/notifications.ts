import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { SIGNED_IN } from '../answers.ts';

export const cases = [
  accessCase(api.registerDevice, SIGNED_IN, () => ({ body: { token: 'ExponentPushToken[abc]' } })),
];
