import type { ReactNode } from 'react';
import { Card, Row, Screen, Text } from '../../ui';
import { AccountRows } from '../accounts/AccountRows';
import { useAccount } from '../accounts/useAccount';
import { LockToggle } from '../lock/LockToggle';
import { NotificationsSetting } from '../notifications/NotificationsSetting';
import { PhotoRows } from '../photos/PhotoRows';
import { ProfilePhoto } from '../photos/ProfilePhoto';

export function ProfileScreen(): ReactNode {
  const name = useAccount().data?.user.displayName ?? '';
  return (
    <Screen title="Profile">
      <Card>
        <Row>
          <ProfilePhoto name={name} />
          <Text variant="heading">{name}</Text>
        </Row>
      </Card>
      <PhotoRows />
      <LockToggle />
      <NotificationsSetting />
      <AccountRows />
    </Screen>
  );
}
