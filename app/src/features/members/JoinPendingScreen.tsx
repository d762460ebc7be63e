import { api } from '@league/contract';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { Card, Empty, Screen } from '../../ui';
import { AccountRows } from '../accounts/AccountRows';
import { ClubSwitcher } from '../clubs/ClubSwitcher';
import { useMembership } from '../clubs/currentClub';
import { NotificationsOffer } from '../notifications/NotificationsOffer';

// An applicant may not follow the club's event stream yet.
const POLL_MS = 3000;

export function JoinPendingScreen(): ReactNode {
  const { id, club, status } = useMembership();
  const drop = useWrite(api.dropApplication);
  const action = {
    kind: 'plain',
    busy: drop.isPending,
    onPress: () => drop.mutate({ id }),
  } as const;
  useRead(api.getAccount, {}, { refetchInterval: status === 'pending' && POLL_MS });

  return (
    <Screen title={club.name} action={<ClubSwitcher />} refreshable>
      <Card>
        {status === 'pending' ? (
          <Empty
            glyph={Hourglass}
            title="Waiting for admin approval"
            detail="Your club opens here as soon as an admin lets you in."
            action={{ ...action, label: 'Cancel request' }}
          />
        ) : (
          <Empty
            glyph={CircleSlash}
            title="Your request was declined"
            detail="If that seems wrong, speak to the club's organiser."
            action={{ ...action, label: 'Dismiss' }}
          />
        )}
      </Card>
      {status === 'pending' && (
        <NotificationsOffer reason="No need to wait here. We can tell you when an admin has answered." />
      )}
      <AccountRows />
    </Screen>
  );
}
