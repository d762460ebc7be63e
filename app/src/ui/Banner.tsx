import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from './tokens';

/** What every screen shows under its header. */
export const BannerContext = createContext<ReactNode>(null);

export function Banner({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={{ paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm }}>
      {children}
    </View>
  );
}
