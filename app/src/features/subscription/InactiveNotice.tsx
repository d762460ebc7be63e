import { CLUB_INACTIVE, isSubscribed } from '@league/contract';
import type { ReactNode } from 'react';
import { Notice } from '../../ui';
import { useClub } from '../clubs/currentClub';

export function InactiveNotice(): ReactNode {
  if (isSubscribed(useClub())) return null;
  return (
    <Notice
      tone="warning"
      title={CLUB_INACTIVE}
      detail="You can still read everything. Results can be entered again once an admin renews it."
    />
  );
}
