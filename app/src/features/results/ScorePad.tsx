import {
  likelyScores,
  nameGame,
  scoringRules,
  type Game,
  type GameRule,
  type Side,
} from '@league/rules';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Chip, feelKeyPress, radius, Row, Section, Text, Touchable, useTheme } from '../../ui';
import { addressSide, sidesInOrder, type Meeting } from '../matches/sides';

interface Props {
  meeting: Meeting;
  index: number;
  tieBreak: GameRule | undefined;
  onPick: (game: Game) => void;
}

/** The likely legal scores for either side, so that one tap fills a game. */
export function ScorePad({ meeting, index, tieBreak, onPick }: Props): ReactNode {
  const theme = useTheme();
  const [isTieBreak, setTieBreak] = useState(false);
  const scores = likelyScores(
    isTieBreak && tieBreak ? tieBreak : scoringRules(meeting.competition).game,
  );
  const sides = sidesInOrder(meeting);

  function pick(side: Side, winning: number, losing: number): void {
    feelKeyPress();
    AccessibilityInfo.announceForAccessibility(
      `${nameGame(meeting.competition, index + 1)} entered`,
    );
    onPick(side === 'A' ? { a: winning, b: losing } : { a: losing, b: winning });
  }

  return (
    <Section
      title={nameGame(meeting.competition, index + 1)}
      action={
        tieBreak && (
          <Chip
            role="checkbox"
            label="Match tie-break"
            checked={isTieBreak}
            onPress={() => setTieBreak(!isTieBreak)}
          />
        )
      }
    >
      <Row gap="lg" style={styles.headings}>
        {sides.map((side) => (
          <Text key={side} variant="label" colour="muted" fill>
            {addressSide(meeting, side)} won
          </Text>
        ))}
      </Row>
      <Row gap="lg">
        {sides.map((side, column) => (
          <Row key={side} wrap fill gap="xs">
            {scores.map(({ winning, losing }) => (
              <Touchable
                key={losing}
                label={`${addressSide(meeting, side)} won ${winning}–${losing}`}
                onPress={() => pick(side, winning, losing)}
                style={[
                  styles.key,
                  {
                    backgroundColor: column === 0 ? theme.accentSoft : theme.card,
                    borderColor: theme.line,
                  },
                ]}
              >
                <Text variant="strong" colour={column === 0 ? 'accent' : 'text'} figures centred>
                  {winning}–{losing}
                </Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  headings: { alignItems: 'flex-end' },
  key: { flexGrow: 1, minWidth: 50, minHeight: 48, borderRadius: radius.md, borderWidth: 1 },
});
