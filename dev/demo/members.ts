import { api } from '@league/contract';
import { apply, signUp } from '../actors/index.ts';
import { DEMO_APPLICANTS, type Demo } from './cast.ts';

/** A second admin, and a few people waiting to be let in. */
export async function seedMembers({ stage, club, player }: Demo): Promise<void> {
  const { id } = player('Margaret Ashworth');
  await club.admin.call(api.setRole, { id, body: { role: 'admin' } });
  await Promise.all(DEMO_APPLICANTS.map(async (name) => apply(club, await signUp(stage, name))));
}
