import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnection } from '../offline/connection';
import { Notice } from './Notice';
import { space } from './tokens';

export function OfflineBanner(): ReactNode {
  if (useConnection(({ isReachable }) => isReachable)) return null;
  return (
    <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
      <Notice glyph={WifiOff} title="Offline" />
    </View>
  );
}
