import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { Notice } from '../../ui';
import { useHeldInvite } from './heldInvite';

export function HeldInviteNotice(): ReactNode {
  const { code } = useHeldInvite();
  if (!code) return null;
  return (
    <Notice
      tone="good"
      glyph={Ticket}
      title={`Invite ${code} is saved`}
      detail="Create an account or sign in, then join your club."
    />
  );
}
