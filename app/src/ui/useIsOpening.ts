import { NavigationRouteContext } from '@react-navigation/native';
import { use, useDeferredValue, useEffect } from 'react';

const opened = new Set<string>();

/**
 * True for the first frame of a screen whose code has not run yet. That is its slowest drawing, and
 * the tap should be answered before it. The screen that the app starts on has no tap to answer.
 */
export function useIsOpening(): boolean {
  const name = use(NavigationRouteContext)?.name;
  useEffect(() => {
    if (name) opened.add(name);
  }, [name]);
  return useDeferredValue(false, name !== undefined && opened.size > 0 && !opened.has(name));
}
