import { isSubscribed, type Match } from '@league/contract';
import type { ReactNode } from 'react';
import { nameWait, Text } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { describeNoAccount } from '../members/withoutAccount';

export function AutoConfirmTime({ match }: { match: Match }): ReactNode {
  const { autoConfirmAt, result, sideA, sideB } = match;
  const isRunning = isSubscribed(useClub());
  if (!autoConfirmAt || !isRunning) return null;

  const wait = nameWait(autoConfirmAt, new Date());
  const noAccount = describeNoAccount(
    sideA.some(({ id }) => id === result?.enteredBy) ? sideB : sideA,
  );
  return (
    <Text variant="small" colour="muted">
      {noAccount
        ? `${noAccount}, so can't confirm. This counts ${wait}, or when an admin who didn't play confirms it.`
        : `Confirms by itself ${wait} unless disputed.`}
    </Text>
  );
}
