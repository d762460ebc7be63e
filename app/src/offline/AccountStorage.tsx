import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { refreshReads } from '../api';
import { useServices } from '../services';
import { createQueryClient, saveOnLeaving, storedCacheOf } from './cache';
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
  const [isRestored, setIsRestored] = useState(false);

  useEffect(watchDevice, []);
  useEffect(
    () => startSending(queue, call, () => refreshReads(queryClient)),
    [queue, call, queryClient],
  );
  // Saving any sooner would put an empty cache in place of the stored one.
  useEffect(
    () => (isRestored ? saveOnLeaving(queryClient, userId, session) : undefined),
    [isRestored, queryClient, userId, session],
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={storedCache}
      onSuccess={() => setIsRestored(true)}
    >
      <ResultQueueContext value={queue}>{children}</ResultQueueContext>
    </PersistQueryClientProvider>
  );
}
