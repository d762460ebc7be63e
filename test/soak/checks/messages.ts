import { api } from '@league/contract';
import type { Club, Member } from '../club/club.ts';
import type { Stored } from '../club/stored.ts';
import { SCORING_DEEDS } from '../model/match.ts';
import type { Rig } from '../rig/rig.ts';
import { JOB_PATIENCE_SECONDS, stragglers, type Findings, type LaterFindings } from './check.ts';

/** One from before the last day may have expired while it waited, and so is rightly not sent. */
export async function* everyCodeIsEmailed(club: Club, _: Stored, rig: Rig): LaterFindings {
  const promised = club.ledger
    .acknowledged(api.requestCode)
    .filter(({ sentAt }) => sentAt > rig.dayBegan)
    .map(({ input }) => input.body.email);
  const hasAll = ({ email }: Member): boolean =>
    rig.delivered.filter(({ to }) => to === email).length >=
    promised.filter((to) => to === email).length;
  for (const { name } of await stragglers(club.members, JOB_PATIENCE_SECONDS, hasAll))
    yield ['lost', `${name}'s sign-in code never came`];
}

/** A crash may lose a notification, by design, but nothing may repeat one. */
export function* nobodyIsAskedTwice(_: Club, { matches }: Stored, { delivered }: Rig): Findings {
  const requests = Map.groupBy(
    delivered.filter(({ about }) => about?.type === 'confirmationRequest'),
    ({ about }) => about?.id,
  );
  for (const { id, events } of matches) {
    const scores = events.filter(({ kind }) => SCORING_DEEDS.includes(kind));
    const byPhone = Map.groupBy(requests.get(id) ?? [], ({ to }) => to);
    if ([...byPhone.values()].some(({ length }) => length > scores.length))
      yield ['doubled', `someone was asked twice to confirm one score of match ${id}`];
  }
}
