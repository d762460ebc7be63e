import { isSubscribed, type Match } from '@league/contract';
import type { ReactNode } from 'react';
import { nameWait, Text } from '../../ui';
import { useClub } from '../clubs/currentClub';

export function AutoConfirmTime({ match: { autoConfirmAt } }: { match: Match }): ReactNode {
  const isRunning = isSubscribed(useClub());
  if (!autoConfirmAt || !isRunning) return null;
  return (
    <Text variant="small" colour="muted">
      Confirms by itself {nameWait(autoConfirmAt, new Date())} unless disputed.
    </Text>
  );
}
