import type { ReactNode } from 'react';
import { Stack, useTheme } from '../../ui';
import { CrashBoundary } from './CrashBoundary';
import { CrashNotice } from './CrashNotice';

/** The last resort, for a crash outside any screen. */
export function AppBoundary({ children }: { children: ReactNode }): ReactNode {
  const { ground } = useTheme();
  return (
    <CrashBoundary
      fallback={(retry) => (
        <Stack fill style={{ justifyContent: 'center', backgroundColor: ground }}>
          <CrashNotice onRetry={retry} />
        </Stack>
      )}
    >
      {children}
    </CrashBoundary>
  );
}
