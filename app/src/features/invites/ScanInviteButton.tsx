import { useNavigation } from '@react-navigation/native';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';
import { IconButton, isCramped } from '../../ui';
import { useScanning } from './useScanning';

export function ScanInviteButton(): ReactNode {
  const navigation = useNavigation();
  const { isDenied, askToScan } = useScanning();
  // The club switcher also leads to scanning, and the club's name needs the room more.
  if (isDenied || isCramped()) return null;
  return (
    <IconButton
      label="Scan an invite"
      glyph={ScanQrCode}
      onPress={() => askToScan((scanning) => navigation.navigate('JoinClub', { scanning }))}
    />
  );
}
