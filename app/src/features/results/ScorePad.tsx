import {
  likelyScores,
  nameGame,
  scoringRules,
  type Game,
  type GameRule,
  type Side,
} from '@league/rules';
import { memo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import {
  Chip,
  edged,
  feelKeyPress,
  filled,
  isCramped,
  radius,
  Row,
  Section,
  Text,
  Touchable,
  useTheme,
} from '../../ui';
import { addressSide, sidesInOrder, type Meeting } from '../matches/sides';

interface Props {
  meeting: Meeting;
  index: number;
  tieBreak: GameRule | undefined;
  onPick: (index: number, game: Game) => void;
}

/** The likely legal scores for either side, so that one tap fills a game. */
export const ScorePad = memo(function ScorePad({
  meeting,
  index,
  tieBreak,
  onPick,
}: Props): ReactNode {
  const theme = useTheme();
  const [isTieBreak, setTieBreak] = useState(false);
  const scores = likelyScores(
    isTieBreak && tieBreak ? tieBreak : scoringRules(meeting.competition).game,
  );
  const sides = sidesInOrder(meeting);
  const game = nameGame(meeting.competition, index + 1);

  function pick(side: Side, winning: number, losing: number): void {
    feelKeyPress();
    AccessibilityInfo.announceForAccessibility(`${game} entered`);
    onPick(index, side === 'A' ? { a: winning, b: losing } : { a: losing, b: winning });
  }

  const tieBreakChip = tieBreak && (
    <Chip
      role="checkbox"
      label="Match tie-break"
      checked={isTieBreak}
      onPress={() => setTieBreak(!isTieBreak)}
    />
  );

  function keysOf(side: Side): ReactNode {
    const isFirst = side === sides[0];
    const colours = [filled(isFirst ? theme.accentSoft : theme.card), edged(theme.line)];
    return scores.map(({ winning, losing }) => (
      <Touchable
        key={losing}
        label={`${addressSide(meeting, side)} won ${winning}–${losing}`}
        onPress={() => pick(side, winning, losing)}
        style={[styles.key, colours]}
      >
        <Text
          variant="strong"
          colour={isFirst ? 'accent' : 'text'}
          figures
          centred
          maxFontSizeMultiplier={1.7}
        >
          {winning}–{losing}
        </Text>
      </Touchable>
    ));
  }

  // Side by side, the keys would run down the screen and out of sight of whose they are.
  if (isCramped()) {
    return (
      <>
        {tieBreakChip}
        {sides.map((side) => (
          <Section key={side} title={`${game}: ${addressSide(meeting, side)} won`}>
            <Row wrap gap="xs">
              {keysOf(side)}
            </Row>
          </Section>
        ))}
      </>
    );
  }

  return (
    <Section title={game} action={tieBreakChip}>
      <Row gap="lg" style={styles.headings}>
        {sides.map((side) => (
          <Text key={side} variant="label" colour="muted" fill>
            {addressSide(meeting, side)} won
          </Text>
        ))}
      </Row>
      <Row gap="lg">
        {sides.map((side) => (
          <Row key={side} wrap fill gap="xs">
            {keysOf(side)}
          </Row>
        ))}
      </Row>
    </Section>
  );
});

const styles = StyleSheet.create({
  headings: { alignItems: 'flex-end' },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 50,
    minHeight: 48,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
