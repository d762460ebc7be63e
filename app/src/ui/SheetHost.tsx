import { PortalProvider } from '@gorhom/portal';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { fetchSheetAhead } from './Sheet';
import { borrowFocus, OUT_OF_REACH } from './sheetFocus';

const useOpenSheets = create(() => 0);

export function useCoverScreens(): void {
  useEffect(() => {
    useOpenSheets.setState((open) => open + 1);
    return () => useOpenSheets.setState((open) => open - 1);
  }, []);
}

/** Shows sheets over the screens, which a screen reader or a Tab key can't reach meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOpenSheets((open) => open > 0);
  useLayoutEffect(() => (isCovered ? borrowFocus() : undefined), [isCovered]);
  useEffect(fetchSheetAhead, []);

  return (
    <PortalProvider>
      <View collapsable={false} {...(isCovered && OUT_OF_REACH)} style={{ flex: 1 }}>
        {children}
      </View>
    </PortalProvider>
  );
}
