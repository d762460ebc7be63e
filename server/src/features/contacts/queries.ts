import type { api, Reply, SharedNumber } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { anyOf } from '../../db/expressions.ts';
import { prepare, prepareInClub } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { myOpenMatches } from '../fixtures/myFixtures.ts';

export async function findMyNumber({ db, member }: ClubContext): Promise<SharedNumber | null> {
  const shared = await db
    .selectFrom('sharedNumbers')
    .select(['number', 'ways'])
    .where('memberId', '=', member.id)
    .executeTakeFirst();
  return shared ?? null;
}

const selectMyOpenMatch = prepareInClub((scope, matchId: Slot<string>) =>
  myOpenMatches(scope).where('m.id', '=', matchId),
);

const selectNumbers = prepare(({ db }, memberIds: Slot<string[]>) =>
  db
    .selectFrom('sharedNumbers')
    .select(['memberId', 'number', 'ways'])
    .where('memberId', '=', anyOf(memberIds)),
);

/** The only way to another person's number. An admin has no more right to it than anyone else. */
export async function listContacts(
  ctx: ClubContext,
  matchId: string,
): Promise<Reply<typeof api.listContacts>> {
  const [match] = await selectMyOpenMatch(ctx, matchId);
  const players = match ? [...match.sideA, ...match.sideB] : [];
  const others = players.filter(({ id }) => id !== ctx.member.id);
  const numbers = await selectNumbers(ctx, [ctx.member.id, ...others.map(({ id }) => id)]);
  const byMember = new Map(numbers.map(({ memberId, ...shared }) => [memberId, shared]));

  return {
    contacts: others.flatMap((person) => {
      const shared = byMember.get(person.id);
      return shared ? [{ ...shared, person }] : [];
    }),
    isMineShared: byMember.has(ctx.member.id),
  };
}
