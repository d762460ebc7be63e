import { nameSide, type TableRow } from '@league/contract';
import type { Move } from '@league/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  dotted,
  isCramped,
  ordinal,
  Row,
  SideAvatar,
  space,
  Stack,
  Text,
  useTheme,
} from '../../ui';
import { MOVE_MARKS, MoveMark } from '../periods/MoveMark';
import { PlayerLink } from '../profile/PlayerLink';

interface Props {
  row: Pick<TableRow, 'rank' | 'members'>;
  isMine: boolean;
  record: string;
  move?: Move | null;
  /** What the table is ordered by. */
  score: { figure: string; unit: string; spoken: string };
}

export function StandingRow({ row, isMine, record, move, score }: Props): ReactNode {
  const { accentSoft } = useTheme();
  const name = nameSide(row.members) + (isMine ? ' (you)' : '');
  const notes = dotted(record, move && MOVE_MARKS[move].label);
  const label = `${ordinal(row.rank)}, ${name}, ${score.spoken}. ${notes}`;
  const isStacked = isCramped();
  const points = (
    <Text variant="title" colour="accent" figures style={styles.figure}>
      {score.figure}
      <Text variant="small" colour="muted">
        {' '}
        {score.unit}
      </Text>
    </Text>
  );

  return (
    <Stack role="listitem" aria-label={label}>
      <PlayerLink people={row.members} label={label}>
        <Row style={[styles.row, isMine && { backgroundColor: accentSoft }]}>
          <Text variant="strong" colour="muted" figures centred style={styles.figure}>
            {row.rank}
          </Text>
          <SideAvatar people={row.members} size={36} />
          <Stack gap="none" fill>
            <Text variant="strong">{name}</Text>
            <Text variant="small" colour="muted">
              {record}
            </Text>
            {move && <MoveMark move={move} />}
            {isStacked && points}
          </Stack>
          {!isStacked && points}
        </Row>
      </PlayerLink>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  figure: { minWidth: 20, flexShrink: 0 },
});
