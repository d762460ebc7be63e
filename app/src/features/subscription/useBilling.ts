import { isSubscribed, type Plan, type Subscription } from '@league/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';
import { showFailure, showToast } from '../../ui';

interface ClubBilling {
  plan: UseQueryResult<Plan>;
  purchase: UseMutationResult<Subscription, Error, void>;
  restore: UseMutationResult<Subscription, Error, void>;
}

export function useBilling(clubId: string): ClubBilling {
  const { call, ports } = useServices();
  const queryClient = useQueryClient();
  const billing = ports.createBilling(call);
  const outcome = {
    onSettled: () => queryClient.invalidateQueries(),
    onError: (error: Error) => showFailure(error),
  };

  return {
    plan: useQuery({
      queryKey: ['plan', clubId],
      queryFn: () => billing.getPlan(clubId),
      meta: { follows: ['club'] },
    }),
    purchase: useMutation({ ...outcome, mutationFn: () => billing.purchase(clubId) }),
    restore: useMutation({
      ...outcome,
      mutationFn: () => billing.restore(clubId),
      onSuccess: (found) =>
        showToast(isSubscribed(found) ? 'Subscription restored' : 'No subscription to restore'),
    }),
  };
}
