import { isChallengeLadder, Refusal, type Match } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { lockEntrant } from '../entrants/commands.ts';
import { getMatch } from '../matches/queries.ts';
import { lockMatch, moveMatch } from '../results/transitions.ts';
import { mayWithdraw } from './abilities.ts';
import { announceWithdrawal } from './notifications.ts';
import { rebuildLadder } from './rebuildLadder.ts';
import { recordSteps } from './steps.ts';

export async function withdrawChallenge(ctx: ClubContext, matchId: string): Promise<Match> {
  const match = await lockMatch(ctx, ctx.club.id, matchId);
  if (!match.isChallenge) throw new Refusal('conflict', "This match isn't a challenge");
  if (!mayWithdraw(ctx, match))
    throw new Refusal(
      'forbidden',
      "Only the challenger, or an admin who isn't playing, can withdraw it",
    );
  if (match.result) throw new Refusal('conflict', 'This challenge already has a result');

  if (match.status !== 'void') {
    await moveMatch(ctx, match, { status: 'void' }, { kind: 'withdrawn', actorId: ctx.member.id });
    await announceWithdrawal(ctx, match);
  }
  return getMatch(ctx, matchId);
}

export async function moveToRung(ctx: ClubContext, id: string, rung: number): Promise<void> {
  const { competition } = await lockEntrant(ctx, ctx.club.id, id);
  if (!isChallengeLadder(competition) || competition.status === 'draft')
    throw new Refusal('conflict', 'Only a ladder that has started has rungs');
  if (rung > competition.entrantCount)
    throw Refusal.ofField('rung', `The bottom rung is ${competition.entrantCount}`);

  await recordSteps(ctx, competition.id, [{ kind: 'move', id, rung, at: ctx.now.toISOString() }]);
  await rebuildLadder(ctx, competition);
}
