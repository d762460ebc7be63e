import { nameSide, type Match } from '@league/contract';
import { otherSide, type Side } from '@league/rules';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePendingResult } from '../../offline/useResultQueue';
import {
  Badge,
  Card,
  Divider,
  dotted,
  Icon,
  radius,
  roomFor,
  Row,
  Sheet,
  SideAvatar,
  space,
} from '../../ui';
import { Stack, Text, TOUCH, TouchableCard, useTheme } from '../../ui';
import { useMembership } from '../clubs/currentClub';
import { CELL_OF, peopleOn, sidesInOrder } from '../matches/sides';
import { STATUS_BADGES } from '../matches/statusBadges';
import { askForPoints, SharePad } from '../results/SharePad';

interface Props {
  match: Match;
  court: number;
  total: number;
}

/** One court of a round. A tap on a side, then on its points, enters or corrects the score. */
export function CourtCard({ match, court, total }: Props): ReactNode {
  const theme = useTheme();
  const me = useMembership();
  const [scoring, setScoring] = useState<Side | null>(null);
  const close = (): void => setScoring(null);
  const pending = usePendingResult(match.id);
  const game = (pending?.entry ?? match.result)?.games[0];
  const canScore = match.can.enter || match.can.correct;
  const title = `Court ${court}`;

  return (
    <Card
      role="group"
      aria-label={title}
      gap="xs"
      style={[styles.card, match.mySide && { borderColor: theme.accent }]}
    >
      <Row wrap style={styles.top}>
        <Text variant="heading" colour={match.mySide ? 'accent' : 'text'}>
          {title}
        </Text>
        {pending && <Badge {...STATUS_BADGES.pendingUpload} />}
      </Row>
      {sidesInOrder(match).map((side, index) => {
        const people = peopleOn(match, side);
        const points = game?.[CELL_OF[side]];
        const hasWon = game && game[CELL_OF[side]] > game[CELL_OF[otherSide(side)]];
        const action = canScore && (game ? 'Change score' : 'Enter score');
        return (
          <Fragment key={side}>
            {index > 0 && <Divider />}
            <TouchableCard
              label={dotted(nameSide(people), game && String(points), action)}
              disabled={!canScore}
              onPress={() => setScoring(side)}
            >
              <Row wrap>
                <SideAvatar people={people} />
                <Stack gap="none" style={[styles.names, { flexBasis: roomFor(nameSide(people)) }]}>
                  {people.map(({ id, name }) => (
                    <Text key={id} variant={id === me.id ? 'strong' : 'body'}>
                      {id === me.id ? `${name} (you)` : name}
                    </Text>
                  ))}
                </Stack>
                {(game ?? canScore) && (
                  <View style={[styles.points, canScore && { backgroundColor: theme.accentSoft }]}>
                    {game ? (
                      <Text variant="title" colour={hasWon ? 'accent' : 'muted'} figures>
                        {points}
                      </Text>
                    ) : (
                      <Icon glyph={Plus} colour="accent" />
                    )}
                  </View>
                )}
              </Row>
            </TouchableCard>
          </Fragment>
        );
      })}
      {scoring && canScore && (
        <Sheet title={askForPoints(match, scoring)} onClose={close}>
          <SharePad match={match} total={total} side={scoring} onDone={close} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  top: { justifyContent: 'space-between' },
  names: { flexGrow: 1, flexShrink: 1 },
  points: {
    minWidth: 56,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
