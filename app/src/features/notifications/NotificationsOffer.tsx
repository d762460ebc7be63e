import AsyncStorage from '@react-native-async-storage/async-storage';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { Button, Card, Icon, Row, Text } from '../../ui';
import { usePushPermission } from './usePushPermission';

const useOffer = create(
  persist(() => ({ isAnswered: false }), {
    name: 'notifications-offer',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Says what notifications are for before the system asks, which it may do only once. */
export function NotificationsOffer({ reason }: { reason: string }): ReactNode {
  const { permission, ask } = usePushPermission();
  const { isAnswered } = useOffer();
  if (permission !== 'askable' || isAnswered) return null;

  const putAway = (): void => void useOffer.setState({ isAnswered: true });
  return (
    <Card>
      <Row>
        <Icon glyph={Bell} colour="accent" />
        <Text fill>{reason}</Text>
      </Row>
      <Row wrap gap="sm">
        <Button
          compact
          fill
          kind="secondary"
          label="Turn on notifications"
          onPress={() => {
            putAway();
            ask();
          }}
        />
        <Button compact fill kind="plain" label="Not now" onPress={putAway} />
      </Row>
    </Card>
  );
}
