import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PushPermission } from '../../ports/push';
import { useServices } from '../../services';
import { showFailure } from '../../ui';

const queryKey = ['push-permission'];

export function usePushPermission(): { permission: PushPermission; ask: () => void } {
  const { push } = useServices().ports;
  const queryClient = useQueryClient();
  // Always stale, so that it is read again on a return from the phone's settings.
  const { data: permission = 'unavailable' } = useQuery({
    queryKey,
    queryFn: push.getPermission,
    staleTime: 0,
    refetchInterval: false,
  });
  const { mutate } = useMutation({
    mutationFn: push.askPermission,
    onSuccess: (answer) => queryClient.setQueryData(queryKey, answer),
    onError: showFailure,
  });
  return { permission, ask: () => mutate() };
}
