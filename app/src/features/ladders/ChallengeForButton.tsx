import type { Foothold } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui';
import { ChallengeSheet } from './ChallengeSheet';

/** An admin's way to send a challenge for someone who has no account. */
export function ChallengeForButton({ foothold }: { foothold: Foothold }): ReactNode {
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button compact kind="secondary" label="Challenge for them" onPress={() => setAsking(true)} />
      {isAsking && <ChallengeSheet foothold={foothold} onBehalf onClose={() => setAsking(false)} />}
    </>
  );
}
