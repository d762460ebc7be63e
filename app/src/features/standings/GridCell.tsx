import { nameSide, type GridMatch, type TableRow } from '@league/contract';
import { describeGames, type Move, type Side } from '@league/rules';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePendingResult } from '../../offline/useResultQueue';
import { Icon, Text, TOUCH, Touchable, useTheme } from '../../ui';
import { MoveArrow } from '../periods/MoveMark';

export const cellStyle = {
  width: TOUCH,
  minHeight: 52,
  alignItems: 'center',
  justifyContent: 'center',
  borderLeftWidth: 1,
} as const;

interface Props {
  row: TableRow;
  opponent: TableRow;
  matches: GridMatch[];
  /** Shown where the row meets its own column. */
  move?: Move | null;
  canEnter: boolean;
}

export function GridCell({ row, opponent, matches, move, canEnter }: Props): ReactNode {
  const navigation = useNavigation();
  const { line, sunken } = useTheme();
  const match =
    row === opponent
      ? undefined
      : matches.find((each) => sideOf(row, each) && sideOf(opponent, each));
  const pending = usePendingResult(match?.id ?? '');
  const style = [cellStyle, { borderColor: line }];
  if (!match)
    return (
      <View style={[style, { backgroundColor: sunken }]}>
        {row === opponent && move && <MoveArrow move={move} />}
      </View>
    );

  const { id, status, confirmed } = match;
  const meeting = `${nameSide(row.members)} v ${nameSide(opponent.members)}`;
  const openMatch = (): void => navigation.navigate('Match', { id });

  if (confirmed) {
    const side = sideOf(row, match) ?? 'A';
    const hasWon = confirmed.winner === side;
    const isWalkover = confirmed.outcome === 'walkover';
    const score = describeGames([confirmed.won], side);
    return (
      <Touchable
        label={`${meeting}: ${hasWon ? 'won' : 'lost'} ${isWalkover ? 'by walkover' : score}`}
        onPress={openMatch}
        style={style}
      >
        <Text
          variant={hasWon ? 'label' : 'small'}
          colour={hasWon ? 'accent' : 'muted'}
          figures
          maxFontSizeMultiplier={1.4}
        >
          {isWalkover ? 'w/o' : score}
        </Text>
      </Touchable>
    );
  }
  if (pending || status === 'awaitingConfirmation' || status === 'disputed') {
    return (
      <Touchable label={`${meeting}: not confirmed yet`} onPress={openMatch} style={style}>
        <Icon glyph={Hourglass} colour="warning" size={16} />
      </Touchable>
    );
  }
  return canEnter ? (
    <Touchable
      label={`Enter score: ${meeting}`}
      onPress={() => navigation.navigate('ScoreEntry', { id })}
      style={style}
    >
      <Icon glyph={Plus} colour="accent" />
    </Touchable>
  ) : (
    <Touchable label={`${meeting}: not played`} onPress={openMatch} style={style} />
  );
}

function sideOf({ members }: TableRow, { sideA, sideB }: GridMatch): Side | null {
  if (members.some(({ id }) => sideA.includes(id))) return 'A';
  return members.some(({ id }) => sideB.includes(id)) ? 'B' : null;
}
