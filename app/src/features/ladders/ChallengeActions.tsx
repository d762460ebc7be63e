import { api, nameSide, type Match } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { usePendingResult } from '../../offline/useResultQueue';
import { Button, ConfirmSheet, nameFullDay, showFailure, Text, useGoBack } from '../../ui';
import { useToday } from '../clubs/currentClub';
import { addressSide } from '../matches/sides';
import { useSubmitScore } from '../results/useSubmitScore';

/** The ways out of a challenge that hasn't been played. */
export function ChallengeActions({ match }: { match: Match }): ReactNode {
  const today = useToday();
  const [sheet, setSheet] = useState<'claim' | 'withdraw' | null>(null);
  const close = (): void => setSheet(null);
  const withdraw = useWrite(api.withdrawChallenge, close);
  const claim = useSubmitScore(match, { isCorrection: false, onDone: useGoBack() });
  const { id, challenge } = match;
  if (usePendingResult(id) || !challenge) return null;

  const { walkoverFrom, canClaimWalkover, canWithdraw } = challenge;
  const when = walkoverFrom > today ? `from ${nameFullDay(walkoverFrom)}` : 'now';

  return (
    <>
      {canClaimWalkover && (
        <Button kind="secondary" label="Claim walkover" onPress={() => setSheet('claim')} />
      )}
      {canWithdraw && (
        <Button kind="danger" label="Withdraw challenge" onPress={() => setSheet('withdraw')} />
      )}
      <Text variant="small" colour="muted">
        {addressSide(match, 'A')} sent this challenge, and can claim a walkover {when} if it hasn't
        been played.
      </Text>
      {sheet === 'claim' && (
        <ConfirmSheet
          title="Claim a walkover?"
          detail={`${nameSide(match.sideB)} can confirm or dispute it, like any result. Once it is confirmed, it counts as your win.`}
          action={{
            kind: 'primary',
            label: 'Claim it',
            busy: claim.isPending,
            onPress: () =>
              claim.mutate(
                { outcome: 'walkover', concededBy: 'B', games: [], playedOn: today },
                { onError: showFailure },
              ),
          }}
          onClose={close}
        />
      )}
      {sheet === 'withdraw' && (
        <ConfirmSheet
          title="Withdraw this challenge?"
          detail="Nobody moves, and both sides are free for another."
          action={{
            label: 'Withdraw it',
            busy: withdraw.isPending,
            onPress: () => withdraw.mutate({ id }),
          }}
          onClose={close}
        />
      )}
    </>
  );
}
