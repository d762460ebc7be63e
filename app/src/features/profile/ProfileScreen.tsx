import type { ReactNode } from 'react';
import { Avatar, Card, Row, Screen, Text } from '../../ui';
import { AccountRows } from '../accounts/AccountRows';
import { useAccount } from '../accounts/useAccount';
import { LockToggle } from '../lock/LockToggle';
import { NotificationsSetting } from '../notifications/NotificationsSetting';

export function ProfileScreen(): ReactNode {
  const name = useAccount().data?.user.displayName ?? '';
  return (
    <Screen title="Profile">
      <Card>
        <Row>
          <Avatar person={{ name, photoUrl: null }} size={64} />
          <Text variant="heading">{name}</Text>
        </Row>
      </Card>
      <LockToggle />
      <NotificationsSetting />
      <AccountRows />
    </Screen>
  );
}
