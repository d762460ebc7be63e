import type { MatchStatus } from '@league/contract';
import type { BadgeProps } from '../../ui';

export const STATUS_BADGES: Record<MatchStatus | 'pendingUpload' | 'closed', BadgeProps> = {
  scheduled: { label: 'To play' },
  pendingUpload: { label: 'Pending upload', tone: 'warning' },
  awaitingConfirmation: { label: 'Awaiting confirmation', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'good' },
  disputed: { label: 'Disputed', tone: 'danger' },
  void: { label: 'Result voided' },
  closed: { label: 'Challenge closed' },
};
