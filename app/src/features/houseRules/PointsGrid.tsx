import { gamesToWin, scoringRules, type Award, type ScoreFormat } from '@league/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup, space, Text } from '../../ui';

const TAKERS = ['winner', 'loser'] as const;

export interface PointsCell {
  /** How many games or sets the loser won. Null for a walkover. */
  dropped: number | null;
  taker: keyof Award;
  label: string;
}

interface Props {
  format: ScoreFormat;
  renderCell: (cell: PointsCell) => ReactNode;
}

/** A row for each way that a match can end, with a cell for each side's points. */
export function PointsGrid({ format, renderCell }: Props): ReactNode {
  const needed = gamesToWin(scoringRules(format));
  const endings = [...Array.from({ length: needed }, (_, dropped) => dropped), null];

  return (
    <RowGroup>
      <Row aria-hidden wrap gap="sm" style={styles.row}>
        <Text variant="label" colour="muted" maxFontSizeMultiplier={1.3} style={styles.score}>
          Score
        </Text>
        <Row gap="sm" style={styles.cells}>
          {['Winner', 'Loser'].map((heading) => (
            <Text
              key={heading}
              variant="label"
              colour="muted"
              centred
              maxFontSizeMultiplier={1.3}
              style={styles.cell}
            >
              {heading}
            </Text>
          ))}
        </Row>
      </Row>
      {endings.map((dropped) => {
        const score = dropped === null ? 'Walkover' : `${needed}–${dropped}`;
        return (
          <Row key={score} wrap gap="sm" style={styles.row}>
            <Text variant="strong" figures maxFontSizeMultiplier={1.3} style={styles.score}>
              {score}
            </Text>
            <Row gap="sm" style={styles.cells}>
              {TAKERS.map((taker) => (
                <View key={taker} style={styles.cell}>
                  {renderCell({ dropped, taker, label: `${score}, ${taker}'s points` })}
                </View>
              ))}
            </Row>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, paddingHorizontal: space.lg, paddingVertical: space.sm },
  score: { flexGrow: 1 },
  cells: { flexShrink: 1 },
  cell: { width: 68, flexShrink: 1 },
});
