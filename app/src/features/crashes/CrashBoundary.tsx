import { Component, type ReactNode } from 'react';
import { useServices } from '../../services';

interface Props {
  /** What stands in the children's place after they crash. `retry` draws them afresh. */
  fallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Reports a crash while drawing, and keeps it from taking the rest of the app down. */
export function CrashBoundary(props: Props): ReactNode {
  return <Boundary {...props} onCrash={useServices().ports.crashReporter?.report} />;
}

interface State {
  hasCrashed: boolean;
}

class Boundary extends Component<Props & { onCrash?: (error: unknown) => void }, State> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash?.(error);
  }

  override render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.hasCrashed ? fallback(() => this.setState({ hasCrashed: false })) : children;
  }
}
