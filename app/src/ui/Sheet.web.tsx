import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import type { SheetProps } from './SlidingSheet';
import { showWarning } from './Toasts';

const useFetched = create<{ SlidingSheet?: ComponentType<SheetProps> }>(() => ({}));

// Its libraries are a third of the app. `lazy` would remember a failed fetch until the next launch.
async function fetchSheet(): Promise<void> {
  const { SlidingSheet } = await import('./SlidingSheet');
  useFetched.setState({ SlidingSheet });
}

/** For once the first screen is up. If this fails, opening a sheet tries again. */
export function fetchSheetAhead(): void {
  fetchSheet().catch(() => undefined);
}

export function Sheet(props: SheetProps): ReactNode {
  const { SlidingSheet } = useFetched();
  const giveUp = useEffectEvent(() => {
    showWarning({ title: 'This needs a connection' });
    props.onClose();
  });

  useEffect(() => {
    if (!SlidingSheet) fetchSheet().catch(giveUp);
  }, [SlidingSheet]);
  return SlidingSheet && <SlidingSheet {...props} />;
}
