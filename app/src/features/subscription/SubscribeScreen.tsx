import { isSubscribed } from '@league/contract';
import type { ReactNode } from 'react';
import { Button, FailureNotice, NotLoaded, Notice, RowGroup, Screen, Stack } from '../../ui';
import { AccountRows } from '../accounts/AccountRows';
import { ClubSwitcher } from '../clubs/ClubSwitcher';
import { useClub } from '../clubs/currentClub';
import { ExportClubRow } from '../exports/ExportClubRow';
import { BillingWait } from './BillingWait';
import { describeStatus } from './describeStatus';
import { NextStep } from './NextStep';
import { PlanCard } from './PlanCard';
import { useBilling, type ClubBilling } from './useBilling';

export function SubscribeScreen(): ReactNode {
  const club = useClub();
  const billing = useBilling(club.id);
  const plan = billing.plan.data;
  const isGate = !isSubscribed(club);

  return (
    <Screen
      title={isGate ? 'Subscribe' : 'Subscription'}
      subtitle={club.name}
      action={isGate && <ClubSwitcher />}
      refreshable
    >
      <Notice {...describeStatus(club, plan?.payment)} />
      {plan && <PlanCard plan={plan} showsPrice={billing.maySell} />}
      <Actions billing={billing} />
      {club.subscriptionStatus === 'expired' && (
        <RowGroup>
          <ExportClubRow />
        </RowGroup>
      )}
      {isGate && <AccountRows />}
    </Screen>
  );
}

function Actions({ billing }: { billing: ClubBilling }): ReactNode {
  if (billing.isWaiting) return <BillingWait onRetry={billing.retry} />;
  if (!billing.plan.data) return <NotLoaded read={billing.plan} />;
  return (
    <Stack>
      <FailureNotice failure={billing.failure} />
      <NextStep plan={billing.plan.data} billing={billing} />
      <Button kind="plain" label="Restore purchase" onPress={billing.restore} />
    </Stack>
  );
}
