import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Skeleton } from './states';

interface Props {
  reads: Pick<UseQueryResult, 'isLoading' | 'isFetched' | 'failureCount'>[];
  children: ReactNode;
}

/**
 * Draws what several reads feed all at once, so that no part pushes another from under a thumb. It
 * waits only for a first attempt at something that the phone has no copy of.
 */
export function Together({ reads, children }: Props): ReactNode {
  const isWaiting = reads.some(
    ({ isLoading, isFetched, failureCount }) => isLoading && !isFetched && failureCount === 0,
  );
  return isWaiting ? <Skeleton /> : children;
}
