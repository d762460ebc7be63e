import type { Change, Client } from '@league/contract';
import type { QueryClient } from '@tanstack/react-query';
import { isAffectedBy } from '../../api/reads';
import { refreshReads } from '../../api/refreshReads';
import { coalesce } from '../../offline/coalesce';
import { followClub } from './followClub';

const BURST_MS = 500;

/** Refreshes the reads that the club's changes touch, a burst at a time. Returns what stops it. */
export function keepReadsLive(queryClient: QueryClient, call: Client, clubId: string): () => void {
  const heard: (Change | 'anything')[] = [];
  const refreshing = coalesce(() => {
    const changes = heard.splice(0);
    return refreshReads(queryClient, (query) =>
      changes.some((change) => change === 'anything' || isAffectedBy(change, query)),
    );
  }, BURST_MS);

  function hear(change: Change | 'anything'): void {
    heard.push(change);
    refreshing.request();
  }

  const unfollow = followClub(call, clubId, { onChange: hear, onGap: () => hear('anything') });
  return () => {
    unfollow();
    refreshing.stop();
  };
}
