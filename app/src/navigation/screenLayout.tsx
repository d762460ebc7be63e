import type { ReactElement } from 'react';
import { ScreenBoundary } from '../features/crashes/ScreenBoundary';
import { Coverable } from './Coverable';

/** What each navigator puts round each of its screens. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <Coverable>
      <ScreenBoundary>{children}</ScreenBoundary>
    </Coverable>
  );
}
