import { randomUUID } from 'node:crypto';
import { api, type Competition } from '@league/contract';
import { foundClub, registerPhone, startCompetition } from '@league/dev/actors/index.ts';
import type { Player, StagedClub } from '@league/dev/actors/index.ts';
import { newToken } from '@league/server/features/accounts/secrets.ts';
import { emailOfAccount, insertAccounts } from '../../support/accounts.ts';
import { eitherServer, resending } from '../rig/phone.ts';
import type { Rig } from '../rig/rig.ts';
import { createStream, type Stream } from '../rig/stream.ts';
import { createBoard, type Board } from './board.ts';
import { createLedger, type Ledger } from './ledger.ts';
import { PROGRAMME } from './programme.ts';

export const CLUB_SIZE = 25;

/** Their `call` resends, and keeps the club's ledger and board. */
export interface Member extends Player {
  stream: Stream;
  /** As acknowledged to the admin. It is `changing` while they wait to hear. */
  status: 'active' | 'changing' | 'removed';
}

export interface Club extends StagedClub {
  name: string;
  members: Member[];
  /** The founder, who only referees, and one who also plays. */
  admins: Member[];
  competitions: Competition[];
  board: Board;
  ledger: Ledger;
}

/** People go straight into the database, since so many from one address would be throttled. */
export async function stageClub(rig: Rig, number: number): Promise<Club> {
  const name = `Club ${number}`;
  const records = { board: createBoard(), ledger: createLedger() };
  const founder = newPerson(rig, 'Founder', records);
  const others = Array.from({ length: CLUB_SIZE - 1 }, (_, nth) =>
    newPerson(rig, `Player ${nth + 1}`, records),
  );
  await insertAccounts({ db: rig.db, now: new Date() }, [founder, ...others]);

  const club = await foundClub(founder, { name });
  const referee = { ...founder, id: club.admin.id };
  const players = others.map((person) => ({ ...person, id: randomUUID() }));
  const joined = {
    clubId: club.id,
    role: 'member',
    status: 'active',
    joinedAt: new Date(),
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
  await Promise.all(members.map((member) => registerPhone(member)));
  for (const { stream } of members) void stream.follow(club.id);
  return { ...club, ...records, name, members, admins: [referee, captain], competitions };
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
