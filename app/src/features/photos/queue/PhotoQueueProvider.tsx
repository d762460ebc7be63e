import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useState, type ReactNode } from 'react';
import { refreshReads } from '../../../api';
import { ResultQueueContext } from '../../../offline/useResultQueue';
import { useServices } from '../../../services';
import { useSession } from '../../accounts/useSession';
import { createPhotoQueue } from './photoQueue';
import { startSendingPhotos } from './sendPhotos';
import { PhotoQueueContext } from './usePhotoQueue';

/** One account's unsent photos. It goes inside `AccountStorage`, which is new for each account. */
export function PhotoQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const { call } = useServices();
  const queryClient = useQueryClient();
  const results = use(ResultQueueContext);
  const userId = useSession((session) => session.userId);
  const [queue] = useState(() => createPhotoQueue(userId));

  useEffect(() => {
    if (!results) return;
    return startSendingPhotos(queue, results, call, () => refreshReads(queryClient));
  }, [queue, results, call, queryClient]);

  return <PhotoQueueContext value={queue}>{children}</PhotoQueueContext>;
}
