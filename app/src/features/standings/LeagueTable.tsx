import { nameSide, type Competition, type TableRow } from '@league/contract';
import { gamesDifference, movesIn, type Move, type TieBreak } from '@league/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  count,
  dotted,
  ordinal,
  Row,
  RowGroup,
  SideAvatar,
  space,
  Stack,
  Text,
  useTheme,
} from '../../ui';
import { MOVE_MARKS, MoveMark } from '../periods/MoveMark';
import { PlayerLink } from '../profile/PlayerLink';

const TIE_BREAK_LABELS: Record<TieBreak, string> = {
  gamesDifference: 'games difference',
  headToHead: 'head-to-head',
};

export function LeagueTable({
  rows,
  competition,
  box,
}: {
  rows: TableRow[];
  competition: Competition;
  box: number;
}): ReactNode {
  const current = rows.filter(({ withdrawn }) => !withdrawn);
  const moves = movesIn(current, { ...competition, box });

  return (
    <Stack gap="sm">
      <Stack role="list" aria-label="Table">
        <RowGroup>
          {rows.map((row) => (
            <Standing
              key={row.id}
              row={row}
              move={moves[current.indexOf(row)] ?? null}
              isMine={row.id === competition.myPlace?.entrantId}
            />
          ))}
        </RowGroup>
      </Stack>
      {rows.map(
        ({ id, members, tieBreak }, index) =>
          tieBreak && (
            <Text key={id} variant="small" colour="muted">
              {nameSide(members)} {members.length > 1 ? 'are' : 'is'} above{' '}
              {nameSide(rows[index + 1]?.members ?? [])} on {TIE_BREAK_LABELS[tieBreak]}.
            </Text>
          ),
      )}
    </Stack>
  );
}

interface StandingProps {
  row: TableRow;
  move: Move | null;
  isMine: boolean;
}

function Standing({ row, move, isMine }: StandingProps): ReactNode {
  const { accentSoft } = useTheme();
  const name = nameSide(row.members) + (isMine ? ' (you)' : '');
  const record = describeRecord(row);
  const notes = dotted(record, move && MOVE_MARKS[move].label);
  const label = `${ordinal(row.rank)}, ${name}, ${count(row.points, 'point')}. ${notes}`;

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
          </Stack>
          <Text variant="title" colour="accent" figures style={styles.figure}>
            {row.points}
            <Text variant="small" colour="muted">
              {' '}
              {row.points === 1 ? 'pt' : 'pts'}
            </Text>
          </Text>
        </Row>
      </PlayerLink>
    </Stack>
  );
}

function describeRecord(row: TableRow): string {
  const difference = gamesDifference(row);
  const games = `Games ${difference > 0 ? '+' : ''}${String(difference).replace('-', '−')}`;
  return dotted(
    row.withdrawn && 'Withdrawn',
    row.played === 0 ? 'Yet to play' : dotted(`Won ${row.won} of ${row.played}`, games),
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  figure: { minWidth: 20, flexShrink: 0 },
});
