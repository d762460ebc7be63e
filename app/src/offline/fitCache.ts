import { api } from '@league/contract';
import { DAY_MS } from '@league/rules';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredRead = PersistedClient['clientState']['queries'][number];

/**
 * Android can't read back a value over 2 MB, and a character takes up to 3 bytes. This also leaves
 * most of its 6 MB, and of a browser's 5 MB, to the queue.
 */
export const CACHE_CHARACTERS = 600_000;

// A timer holds 24 days at most.
export const KEPT_FOR_MS = 21 * DAY_MS;

const LEAST_NEEDED_FIRST: unknown[] = [
  api.listFixtures,
  api.getGrid,
  api.getTable,
  api.listRungs,
  api.listCompetitions,
  api.listMyFixtures,
  api.getHome,
  api.getAccount,
].map(({ path }) => path);

const needFor = ({ queryKey }: StoredRead): number => LEAST_NEEDED_FIRST.indexOf(queryKey[0]);

/** As much of the cache as fits: what a player needs on court, then whatever is newest. */
export function fitCache({ timestamp, buster, clientState }: PersistedClient): string {
  const queries: StoredRead[] = [];
  const fitted = { timestamp, buster, clientState: { mutations: [], queries } };
  const candidates = clientState.queries
    .filter(({ state }) => state.dataUpdatedAt > timestamp - KEPT_FOR_MS)
    .sort(
      (one, other) =>
        needFor(other) - needFor(one) || other.state.dataUpdatedAt - one.state.dataUpdatedAt,
    );

  let room = CACHE_CHARACTERS - JSON.stringify(fitted).length;
  for (const read of candidates) {
    const size = JSON.stringify(read).length + ','.length;
    if (size > room) continue;
    queries.push(read);
    room -= size;
  }
  return JSON.stringify(fitted);
}
