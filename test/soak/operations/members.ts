import { api } from '@league/contract';
import { addEntries, admit } from '@league/dev/actors/index.ts';
import type { Club, Member } from '../club/club.ts';
import { MOST_REMOVED } from '../club/stageClub.ts';
import type { Operation } from './operation.ts';
import { singlesIn } from './periods.ts';

export const memberOperations: Operation[] = [
  {
    name: 'remove a member',
    weight: 2,
    refusals: [],
    start(club, chance) {
      const active = club.members.filter(({ status }) => status === 'active');
      if (club.members.length - active.length >= MOST_REMOVED) return;
      const member = chance.pick(active.filter((each) => !club.admins.includes(each)));
      return remove(club, chance.pick(club.admins), member);
    },
  },
  {
    name: 'take a member back',
    weight: 2,
    // The bottom box may be full, or its period over.
    refusals: ['invalid', 'conflict'],
    start(club, chance) {
      // A stream that outlives its membership is left for the check to find.
      const gone = club.members.filter(
        ({ status, stream }) => status === 'removed' && !stream.open,
      );
      const [member] = chance.some(gone, 1);
      return member && takeBack(club, member).finally(() => (member.status = 'active'));
    },
  },
  {
    name: 'ask for a sign-in code',
    weight: 2,
    refusals: ['tooManyTries'],
    start({ members }, chance) {
      const { call, email } = chance.pick(members);
      return call(api.requestCode, { body: { email, purpose: 'signIn' } });
    },
  },
];

/** The member keeps opening the app meanwhile, so that a stream starts as their access ends. */
async function remove(club: Club, admin: Member, member: Member): Promise<void> {
  async function keepOpening(): Promise<void> {
    while (member.status === 'changing') await member.stream.connect(club.id);
  }
  member.status = 'changing';
  const opening = Promise.allSettled([keepOpening(), keepOpening()]);
  await admin.call(api.removeMember, { id: member.id }).finally(() => (member.status = 'removed'));
  await opening;
}

async function takeBack(club: Club, member: Member): Promise<void> {
  member.status = 'changing';
  await admit(club, member);
  void member.stream.follow(club.id);
  for (const competition of singlesIn(club)) await addEntries(club, competition, [member]);
}
