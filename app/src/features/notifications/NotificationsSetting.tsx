import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ListRow } from '../../ui';
import { useIsDeviceRegistered } from './useDeviceRegistration';
import { usePushPermission } from './usePushPermission';

export function NotificationsSetting(): ReactNode {
  const { permission, ask } = usePushPermission();
  const isRegistered = useIsDeviceRegistered();
  if (permission === 'unavailable') return null;

  const details = {
    askable: 'Off. Tap to turn them on',
    blocked: "Off. Allow them in your phone's settings",
    granted: isRegistered ? 'On' : 'Allowed, and waiting to connect',
  };
  return (
    <ListRow
      glyph={permission === 'granted' ? Bell : BellOff}
      title="Notifications"
      detail={details[permission]}
      onPress={permission === 'askable' ? ask : () => void Linking.openSettings()}
    />
  );
}
