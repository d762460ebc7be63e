import { api, nameSide, type Foothold } from '@league/contract';
import { addDays, describeReach } from '@league/rules';
import { useState, type ReactNode } from 'react';
import { newId, useWrite } from '../../api';
import { Button, count, nameFullDay, Notice, RowGroup, Sheet, showToast, Text } from '../../ui';
import { useToday } from '../clubs/currentClub';
import { describeNoAccount } from '../members/withoutAccount';
import { RungRow } from './RungRow';

interface Props {
  foothold: Foothold;
  /** Without one, the sheet starts by asking whom. */
  opponentId?: string;
  /** The foothold is somebody else's. */
  onBehalf?: boolean;
  onClose: () => void;
}

export function ChallengeSheet({ foothold, opponentId, onBehalf, onClose }: Props): ReactNode {
  const { competition, rules, mine, inReach } = foothold;
  const { id, name, endDate } = competition;
  const today = useToday();
  const [chosenId, choose] = useState(opponentId);
  const [draftId] = useState(newId);
  const chosen = inReach.find((rung) => rung.id === chosenId);
  const noAccount = chosen && describeNoAccount(chosen.members);
  const send = useWrite(api.sendChallenge, () => {
    showToast('Challenge sent');
    onClose();
  });
  const timeToPlay =
    endDate && endDate < addDays(today, rules.daysToPlay)
      ? `Play by ${nameFullDay(endDate)}, when the ladder ends.`
      : `You have ${count(rules.daysToPlay, 'day')} to play.`;

  return (
    <Sheet
      title={onBehalf ? `Challenge as ${nameSide(mine.members)}` : 'Challenge'}
      onClose={onClose}
    >
      {chosen ? (
        <>
          <RowGroup>
            <RungRow rung={chosen} />
            <RungRow rung={mine} />
          </RowGroup>
          <Text colour="muted">
            Win, and you take rung {chosen.rung}. Lose, and nothing moves. {timeToPlay}
          </Text>
          {noAccount ? <Notice title={noAccount} detail="Tell them about it yourself." /> : null}
          <Button
            label="Send challenge"
            busy={send.isPending}
            disabled={chosen.whyNot !== null}
            onPress={() =>
              send.mutate({ id, body: { opponentId: chosen.id, challengerId: mine.id, draftId } })
            }
          />
          {inReach.length > 1 && (
            <Button kind="plain" label="Choose someone else" onPress={() => choose(undefined)} />
          )}
        </>
      ) : (
        <>
          <Text colour="muted">
            Choose someone {describeReach(rules.reach)} in {name}.
          </Text>
          <RowGroup>
            {[...inReach, mine].map((rung) => (
              <RungRow key={rung.id} rung={rung} onChallenge={choose} />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
