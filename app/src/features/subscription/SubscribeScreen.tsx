import { isSubscribed, type Club } from '@league/contract';
import { dayIn } from '@league/rules';
import type { ReactNode } from 'react';
import { Button, Loaded, nameFullDay, Notice, Screen, Stack, type NoticeProps } from '../../ui';
import { AccountRows } from '../accounts/AccountRows';
import { ClubSwitcher } from '../clubs/ClubSwitcher';
import { useClub } from '../clubs/currentClub';
import { PlanCard } from './PlanCard';
import { useBilling } from './useBilling';

export function SubscribeScreen(): ReactNode {
  const club = useClub();
  const { plan, purchase, restore } = useBilling(club.id);
  const isGate = !isSubscribed(club);

  return (
    <Screen
      title={isGate ? 'Subscribe' : 'Subscription'}
      subtitle={club.name}
      action={isGate && <ClubSwitcher />}
      refreshable
    >
      <Notice {...describeStatus(club)} />
      <Loaded read={plan}>
        {(offer) => (
          <Stack>
            <PlanCard plan={offer} />
            {offer.canStartTrial && (
              <Button
                label={`Start ${offer.trialDays}-day free trial`}
                onPress={purchase.mutate}
                busy={purchase.isPending}
              />
            )}
            <Button
              kind="plain"
              label="Restore purchase"
              onPress={restore.mutate}
              busy={restore.isPending}
            />
          </Stack>
        )}
      </Loaded>
      {isGate && <AccountRows />}
    </Screen>
  );
}

function describeStatus({ subscriptionStatus, subscriptionUntil, timeZone }: Club): NoticeProps {
  if (!subscriptionUntil) return { title: 'No subscription yet' };
  const until = nameFullDay(dayIn(timeZone, new Date(subscriptionUntil)));
  if (subscriptionStatus === 'expired') {
    return {
      tone: 'warning',
      title: `Subscription ended on ${until}`,
      detail: 'Everything is kept, and members can still read it.',
    };
  }
  return {
    tone: 'good',
    title: `${subscriptionStatus === 'trialing' ? 'Free trial' : 'Active'} until ${until}`,
  };
}
