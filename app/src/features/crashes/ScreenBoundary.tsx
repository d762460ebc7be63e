import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '../../ui';
import { CrashBoundary } from './CrashBoundary';
import { CrashNotice } from './CrashNotice';

/** Goes round each screen. After a crash, its Back button and the tabs still work. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <CrashBoundary fallback={(retry) => <CrashedScreen retry={retry} />}>{children}</CrashBoundary>
  );
}

function CrashedScreen({ retry }: { retry: () => void }): ReactNode {
  const queryClient = useQueryClient();
  // A saved reply may be the cause, and would crash the screen again before it could be refreshed.
  const refresh = useMutation({ mutationFn: () => queryClient.refetchQueries(), onSettled: retry });
  return (
    <Screen title="Sorry">
      <CrashNotice onRetry={refresh.mutate} busy={refresh.isPending} />
    </Screen>
  );
}
