import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

/** Under any other kind of screen the stack sets `display: none`, which throws the layout away. */
export const PRESENTATION = 'transparentModal';

const IN_FRONT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
  // The tabs switch this above us, and every element that inherited it would be styled again.
  pointerEvents: 'auto',
};

const COVERED: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...IN_FRONT, contentVisibility: 'hidden' }
  : { display: 'none' };

/** While its screen is covered, this is neither drawn nor in reach, yet is ready to show at once. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? IN_FRONT : COVERED}>{children}</div>;
}
