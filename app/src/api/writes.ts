import type { Client, Endpoint, Input, Reply } from '@league/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../services';
import { showFailure } from '../ui';
import { refreshReads } from './refreshReads';

/** Calls an endpoint, then refreshes what is on screen. For forms, which show their own errors. */
export function useSend(): Client {
  const { call } = useServices();
  const queryClient = useQueryClient();
  return async (endpoint, input, options) => {
    const reply = await call(endpoint, input, options);
    await refreshReads(queryClient);
    return reply;
  };
}

/** A write behind a button. It needs a connection, and a failure is shown as a toast. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  onDone?: (reply: Reply<E>) => void,
): UseMutationResult<Reply<E>, Error, Input<E>> {
  const send = useSend();
  return useMutation<Reply<E>, Error, Input<E>>({
    mutationFn: (input) => send(endpoint, input),
    onSuccess: onDone,
    onError: showFailure,
  });
}
