import { api, isChallengeLadder, isNight, LIMITS } from '@league/contract';
import type { Client, Competition, Endpoint, Input, Page, Reply } from '@league/contract';
import { MINUTE_MS } from '@league/rules';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { keyOf, pagedReadOptions, readOptions } from '../api';

/** A change that is heard of makes a read stale sooner. */
const FRESH_FOR_MS = 10 * MINUTE_MS;

/** Enough for the largest box. A player's own fixtures are saved however many there are. */
const PAGES_SAVED = 2;

/** Whether the player may have more fixtures than Home holds. */
export function isHomeFull({ fixtures, unsettled }: Reply<typeof api.getHome>): boolean {
  return fixtures.length + unsettled.length >= LIMITS.pageSize;
}

/** Fetches what a member needs with no signal, by the same addresses as the screens do. */
export async function saveClub(
  queryClient: QueryClient,
  call: Client,
  clubId: string,
): Promise<void> {
  function save<E extends Endpoint>(endpoint: E, input: Input<E>): Promise<Reply<E>> {
    return queryClient.query({ ...readOptions(call, endpoint, input), staleTime: FRESH_FOR_MS });
  }

  async function savePages<E extends Endpoint>(
    endpoint: E,
    input: Input<E>,
    wanted = PAGES_SAVED,
  ): Promise<Reply<E>[]> {
    const held =
      queryClient.getQueryData<InfiniteData<Page<unknown>>>(keyOf(endpoint, input))?.pages ?? [];
    const isShort = held.length < wanted && Boolean(held.at(-1)?.next);
    const { pages } = await queryClient.infiniteQuery({
      ...pagedReadOptions(call, endpoint, input),
      pages: Math.max(wanted, held.length),
      staleTime: isShort ? 0 : FRESH_FOR_MS,
    });
    return pages;
  }

  async function saveIfMine(competition: Competition): Promise<void> {
    const { id, type, status, myPlace } = competition;
    // Home holds the whole of a club night.
    if (status !== 'live' || !myPlace || isNight(competition)) return;
    const myBox = { id, query: { box: myPlace.box } };
    await Promise.allSettled([
      save(api.getCompetition, { id }),
      isChallengeLadder(competition) ? savePages(api.listRungs, { id }) : save(api.getTable, myBox),
      type === 'box' ? save(api.getGrid, myBox) : Promise.resolve(),
      savePages(api.listFixtures, myBox),
    ]);
  }

  const club = { id: clubId };
  if (isHomeFull(await save(api.getHome, club)))
    await savePages(api.listMyFixtures, club, Infinity);
  // One at a time, which leaves the connection free for whatever the player is doing.
  for (const { items } of await savePages(api.listCompetitions, club)) {
    for (const competition of items) await saveIfMine(competition);
  }
}
