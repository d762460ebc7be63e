import { isSubscribed, type Plan } from '@league/contract';
import type { ReactNode } from 'react';
import { Button, Stack, Text, type ButtonProps } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { HowToRenew } from './HowToRenew';
import type { ClubBilling } from './useBilling';

/** The one thing that an admin can do about the subscription as it stands. */
export function NextStep({ plan, billing }: { plan: Plan; billing: ClubBilling }): ReactNode {
  const club = useClub();
  const purchase = (): void => billing.purchase(plan);

  if (plan.canStartTrial) {
    const label = `Start ${plan.trialDays}-day free trial`;
    return <Step label={label} onPress={purchase} note="No card needed." />;
  }
  if (!billing.maySell) return <Note>Subscriptions can’t be bought or changed in this app.</Note>;
  if (!plan.takesCards) return <HowToRenew email={plan.renewalEmail} />;
  if (plan.payment) {
    const note =
      plan.payment.state === 'cancelled'
        ? 'Start it again, or see your invoices.'
        : 'Change your card, see invoices or cancel.';
    return (
      <Step kind="secondary" label="Manage subscription" onPress={billing.manage} note={note} />
    );
  }
  const when = isSubscribed(club)
    ? 'Nothing to pay until your remaining days are used'
    : 'The first payment is today';
  return <Step label="Subscribe" onPress={purchase} note={`${when}. Cancel at any time.`} />;
}

function Step({ note, ...button }: ButtonProps & { note: string }): ReactNode {
  return (
    <Stack gap="sm">
      <Button {...button} />
      <Note>{note}</Note>
    </Stack>
  );
}

function Note({ children }: { children: string }): ReactNode {
  return (
    <Text variant="small" colour="muted" centred>
      {children}
    </Text>
  );
}
