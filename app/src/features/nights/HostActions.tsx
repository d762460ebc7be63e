import { api, type Night } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { useConnection } from '../../offline/connection';
import { useResultQueue } from '../../offline/useResultQueue';
import { Button, ConfirmSheet, count, Row, Text } from '../../ui';

/** What a host does between rounds, under their thumb. */
export function HostActions({ night: { id, round, canRedraw } }: { night: Night }): ReactNode {
  const navigation = useNavigation();
  const [askedAt, setAskedAt] = useState<number | null>(null);
  const draw = useWrite(api.drawRound);
  const redraw = useWrite(api.redrawRound);
  const drawNext = (): void => draw.mutate({ id, body: { round: round.number + 1 } });
  const unscored = round.matches.filter(({ result }) => !result).length;
  // A mexicano is drawn from the table, so this phone's scores have to get there first.
  const isSending = useResultQueue(({ unsent }) =>
    unsent.some(({ match }) => match.competition.id === id),
  );
  const isReachable = useConnection((connection) => connection.isReachable);

  return (
    <>
      {canRedraw && (
        <Row>
          <Text variant="small" colour="muted" fill>
            Your changes start next round, or now if play hasn’t begun.
          </Text>
          <Button
            compact
            label={`Redraw round ${round.number}`}
            busy={redraw.isPending}
            onPress={() => redraw.mutate({ id, body: { round: round.number } })}
          />
        </Row>
      )}
      {isSending && !isReachable && (
        <Text variant="small" colour="muted" centred>
          The scores are safe. The next round needs signal.
        </Text>
      )}
      <Row wrap gap="sm">
        <Button
          fill
          kind="secondary"
          label="Who's here"
          onPress={() => navigation.navigate('Attendance', { id })}
        />
        <Button
          fill
          kind={unscored > 0 ? 'secondary' : 'primary'}
          label="Next round"
          disabled={isSending}
          busy={draw.isPending}
          onPress={unscored > 0 ? () => setAskedAt(round.number) : drawNext}
        />
      </Row>
      {askedAt === round.number && (
        <ConfirmSheet
          title={`Draw round ${round.number + 1} now?`}
          detail={`${count(unscored, 'court has', 'courts have')} no score yet. You can go back and enter a score later.`}
          action={{ kind: 'primary', label: 'Draw it', busy: draw.isPending, onPress: drawNext }}
          onClose={() => setAskedAt(null)}
        />
      )}
    </>
  );
}
