import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { refreshReads } from '../api';
import { useServices } from '../services';
import { createQueryClient, storedCacheOf } from './cache';
import { createResultQueue } from './resultQueue';
import { startSending } from './sendResults';
import { ResultQueueContext } from './useResultQueue';
import { watchDevice } from './watchDevice';

interface Props {
  userId: string | null;
  children: ReactNode;
}

/** What the phone keeps for one account: its cached reads and its unsent results. */
export function AccountStorage({ userId, children }: Props): ReactNode {
  const { call, session } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [storedCache] = useState(() => storedCacheOf(userId, session));
  const [queue] = useState(() => createResultQueue(userId));

  useEffect(watchDevice, []);
  useEffect(
    () => startSending(queue, call, () => refreshReads(queryClient)),
    [queue, call, queryClient],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={storedCache}>
      <ResultQueueContext value={queue}>{children}</ResultQueueContext>
    </PersistQueryClientProvider>
  );
}
