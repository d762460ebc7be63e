import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { foundClub, registerPhone, startCompetition } from '@league/dev/actors/index.ts';
import { newToken } from '@league/server/features/accounts/secrets.ts';
import { emailOfAccount, insertAccounts } from '../../support/accounts.ts';
import { dayOf } from '../rig/days.ts';
import { eitherServer, resending } from '../rig/phone.ts';
import type { Rig } from '../rig/rig.ts';
import { createStream } from '../rig/stream.ts';
import { createBoard } from './board.ts';
import type { Club, Member } from './club.ts';
import { createLedger } from './ledger.ts';
import { PROGRAMME } from './programme.ts';

export const CLUB_SIZE = 25;
/** At one time, so that enough stay for every competition to go on. */
export const MOST_REMOVED = 3;

/** People go straight into the database, since so many from one address would be throttled. */
export async function stageClub(rig: Rig, number: number): Promise<Club> {
  const name = `Club ${number}`;
  const records = { board: createBoard(), ledger: createLedger(rig) };
  const founder = newPerson(rig, 'Founder', records);
  const others = Array.from({ length: CLUB_SIZE - 1 }, (_, nth) =>
    newPerson(rig, `Player ${String(nth + 1).padStart(2, '0')}`, records),
  );
  await insertAccounts({ db: rig.db, now: rig.clock.now() }, [founder, ...others]);

  const club = await foundClub(founder, { name });
  const referee = { ...founder, id: club.admin.id };
  const players = others.map((person) => ({ ...person, id: randomUUID() }));
  const joined = {
    clubId: club.id,
    role: 'member',
    status: 'active',
    joinedAt: rig.clock.now(),
  } as const;
  await rig.db
    .insertInto('memberships')
    .values(players.map(({ id, userId, name }) => ({ id, userId, name, ...joined })))
    .execute();
  const captain = rig.chance.pick(players);
  await referee.call(api.setRole, { id: captain.id, body: { role: 'admin' } });

  const competitions = await Promise.all(
    PROGRAMME.map(([count, settings]) => {
      const size = settings.format === 'doublesFixed' ? 2 : 1;
      const sides = Map.groupBy(rig.chance.some(players, count), (_, nth) =>
        Math.floor(nth / size),
      );
      return startCompetition(club, [...sides.values()], settings);
    }),
  );
  const members = [referee, ...players];
  await Promise.all(
    members.map(async (member) => (member.pushToken = await registerPhone(member))),
  );
  for (const { stream } of members) void stream.follow(club.id);
  const people = { members, captain, admins: [referee, captain] };
  return {
    ...club,
    ...records,
    ...people,
    name,
    competitions,
    today: () => dayOf(rig.clock.now()),
  };
}

function newPerson(
  rig: Rig,
  name: string,
  { board, ledger }: Pick<Club, 'board' | 'ledger'>,
): Omit<Member, 'id'> {
  const [userId, token] = [randomUUID(), newToken()];
  const tryOnce = eitherServer(rig, token);
  const call = ledger.recording(userId, resending(rig, tryOnce, board.learn));
  const stream = createStream(rig, tryOnce);
  return { name, userId, token, email: emailOfAccount(userId), call, stream, status: 'active' };
}
