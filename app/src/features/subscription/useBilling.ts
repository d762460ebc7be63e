import { isSubscribed, type Plan } from '@league/contract';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { refreshReads } from '../../api';
import { useServices } from '../../services';
import { showToast } from '../../ui';

export interface ClubBilling {
  maySell: boolean;
  plan: UseQueryResult<Plan>;
  purchase: (plan: Plan) => void;
  restore: () => void;
  manage: () => void;
  isWaiting: boolean;
  /** Gives up on what is being waited for, and asks again. */
  retry: () => void;
  failure: Error | null;
}

type Step = (signal: AbortSignal) => Promise<unknown>;

export function useBilling(clubId: string): ClubBilling {
  const { call, ports } = useServices();
  const queryClient = useQueryClient();
  const billing = useMemo(() => ports.createBilling(call), [ports, call]);
  const queryKey = ['plan', clubId];
  const plan = useQuery({
    queryKey,
    queryFn: () => billing.getPlan(clubId),
    meta: { follows: ['club'] },
  });

  // A step that was given up on must not open its payment page later.
  const attempt = useRef<AbortController>(undefined);
  useEffect(() => () => attempt.current?.abort(), [clubId]);
  const step = useMutation({
    mutationFn(run: Step) {
      attempt.current?.abort();
      attempt.current = new AbortController();
      return run(attempt.current.signal);
    },
    onSettled: () => refreshReads(queryClient),
  });

  // A browser comes back here from paying, often ahead of the webhook.
  const { mutate: catchUp } = useMutation({
    mutationFn: (id: string) => billing.restore(id),
    onSettled: () => refreshReads(queryClient),
  });
  useEffect(() => catchUp(clubId), [catchUp, clubId]);

  return {
    maySell: billing.maySell,
    plan,
    purchase: (shown) => step.mutate((signal) => billing.purchase(clubId, shown, signal)),
    manage: () => step.mutate((signal) => billing.manage(clubId, signal)),
    restore: () =>
      step.mutate(async () => {
        const found = await billing.restore(clubId);
        showToast(
          isSubscribed(found) ? 'Subscription is up to date' : 'No subscription to restore',
        );
      }),
    isWaiting: plan.isPending || step.isPending,
    retry() {
      if (step.isPending) step.mutate(step.variables);
      else void queryClient.resetQueries({ queryKey });
    },
    failure: step.error,
  };
}
