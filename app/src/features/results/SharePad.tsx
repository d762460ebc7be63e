import { isSubscribed, nameSide, type Match } from '@league/contract';
import { otherSide, shareOf, type Side } from '@league/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureNotice, radius, Row, space, Text, Touchable, useTheme } from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';
import { peopleOn } from '../matches/sides';
import { InactiveNotice } from '../subscription/InactiveNotice';
import { useSubmitScore } from './useSubmitScore';

interface Props {
  match: Match;
  total: number;
  side: Side;
  onDone: () => void;
}

export function askForPoints(match: Match, side: Side): string {
  return `Points for ${nameSide(peopleOn(match, side))}`;
}

/** For a match that shares out a total: one tap on a side's points is the whole score. */
export function SharePad({ match, total, side, onDone }: Props): ReactNode {
  const { card, line } = useTheme();
  const playedOn = useToday();
  const submit = useSubmitScore(match, { isCorrection: match.can.correct, onDone });
  if (!isSubscribed(useClub())) return <InactiveNotice />;

  function pick(points: number): void {
    const games = [shareOf(total, side, points)];
    submit.mutate({ games, playedOn: match.result?.playedOn ?? playedOn });
  }

  return (
    <>
      <Text colour="muted">
        The rest of the {total} go to {nameSide(peopleOn(match, otherSide(side)))}.
      </Text>
      <FailureNotice failure={submit.error} />
      <Row wrap gap="none" style={styles.pad}>
        {Array.from({ length: total + 1 }, (_, points) => (
          <View key={points} style={styles.cell}>
            <Touchable
              label={`${points}–${total - points}`}
              disabled={submit.isPending || submit.isSuccess}
              onPress={() => pick(points)}
              style={[styles.key, { backgroundColor: card, borderColor: line }]}
            >
              <Text variant="heading" figures centred>
                {points}
                <Text variant="small" colour="muted">
                  –{total - points}
                </Text>
              </Text>
            </Touchable>
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pad: { margin: -space.xs / 2 },
  cell: { width: '20%', padding: space.xs / 2 },
  key: { minHeight: 56, borderRadius: radius.md, borderWidth: 1 },
});
