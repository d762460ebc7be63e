import { Refusal, Unreachable } from '@league/contract';
import {
  useQueryClient,
  type MutationCacheNotifyEvent,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services';

/** A fault of ours inside a read or a write is caught and shown, so nothing else would report it. */
export function useFaultReports(): void {
  const { crashReporter } = useServices().ports;
  const queryClient = useQueryClient();

  useEffect(() => {
    function onEvent(event: QueryCacheNotifyEvent | MutationCacheNotifyEvent): void {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      const error: unknown = event.action.error;
      if (!(error instanceof Refusal || error instanceof Unreachable)) crashReporter?.report(error);
    }
    const stops = [
      queryClient.getQueryCache().subscribe(onEvent),
      queryClient.getMutationCache().subscribe(onEvent),
    ];
    return () => stops.forEach((stop) => stop());
  }, [crashReporter, queryClient]);
}
