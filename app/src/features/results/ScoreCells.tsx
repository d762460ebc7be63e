import { nameSide } from '@league/contract';
import { nameGame, otherSide, type Side } from '@league/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Input, readFigure, Row, space, Text, typeface, useTheme } from '../../ui';
import { CELL_OF, peopleOn, sidesInOrder, type Meeting } from '../matches/sides';
import type { ScoreForm } from './useScoreForm';

interface Props {
  meeting: Meeting;
  form: ScoreForm;
}

const LARGEST_TEXT = 1.4;

/** A scoreboard that grows sideways, so that the pad under it never moves. */
export function ScoreCells(props: Props): ReactNode {
  const { meeting } = props;
  const [upper, lower] = sidesInOrder(meeting);
  const nameOf = (side: Side): ReactNode => (
    <Text variant="strong" maxFontSizeMultiplier={LARGEST_TEXT}>
      {nameSide(peopleOn(meeting, side))}
    </Text>
  );
  return (
    <Card gap="sm" style={styles.board}>
      {nameOf(upper)}
      <SideCells {...props} side={upper} />
      <SideCells {...props} side={lower} />
      {nameOf(lower)}
    </Card>
  );
}

function SideCells({ meeting, form, side }: Props & { side: Side }): ReactNode {
  const { accent, accentSoft } = useTheme();
  const cell = CELL_OF[side];
  return (
    <Row gap="sm">
      {form.rows.map((game, index) => {
        const isAhead = (game[cell] ?? 0) > (game[CELL_OF[otherSide(side)]] ?? Infinity);
        const isFaulty = form.fault?.game === index + 1;
        return (
          <Input
            key={index}
            label={`${nameGame(meeting.competition, index + 1)}, ${nameSide(peopleOn(meeting, side))}`}
            value={String(game[cell] ?? '')}
            onChangeText={(text) => form.setGame(index, { ...game, [cell]: readFigure(text) })}
            invalid={isFaulty}
            inputMode="numeric"
            maxLength={2}
            placeholder="–"
            maxFontSizeMultiplier={LARGEST_TEXT}
            selectTextOnFocus
            style={[
              styles.cell,
              isAhead &&
                !isFaulty && { color: accent, backgroundColor: accentSoft, borderColor: accent },
            ]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  board: { paddingVertical: space.md },
  cell: {
    width: 56,
    minWidth: 0,
    flexShrink: 1,
    padding: 0,
    textAlign: 'center',
    fontFamily: typeface.heavy,
    fontSize: 22,
    fontVariant: ['tabular-nums'],
  },
});
