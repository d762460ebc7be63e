import type { api } from '@league/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../services';
import { showFailure } from '../../ui';

/** A write that ends this session too, so there is nothing to refresh after it. */
export function useLastWrite(
  endpoint: typeof api.deleteAccount | typeof api.signOutEverywhere,
  onDone: () => unknown,
): UseMutationResult<void, Error, void> {
  const { call, session } = useServices();
  return useMutation({
    async mutationFn() {
      await call(endpoint, {});
      session.getState().end();
    },
    onSuccess: onDone,
    onError: (failure: Error) => showFailure(failure),
  });
}
