import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../services';

interface Props {
  /** What stands in the children's place after they crash. `retry` draws them afresh. */
  fallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Reports a crash while drawing, and keeps it from taking the rest of the app down. */
export function CrashBoundary({ fallback, children }: Props): ReactNode {
  const { crashReporter } = useServices().ports;
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => fallback(resetErrorBoundary)}
      onError={(error) => crashReporter?.report(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
