import { nameSide, type Competition, type TableRow } from '@league/contract';
import { gamesDifference, movesIn, type TieBreak } from '@league/rules';
import type { ReactNode } from 'react';
import { count, dotted, RowGroup, Stack, Text } from '../../ui';
import { StandingRow } from './StandingRow';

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
  const moves = movesIn(rows, { ...competition, box });

  return (
    <Stack gap="sm">
      <Stack role="list" aria-label="Table">
        <RowGroup>
          {rows.map((row, index) => (
            <StandingRow
              key={row.id}
              row={row}
              move={moves[index]}
              record={describeRecord(row)}
              score={{
                figure: String(row.points),
                unit: row.points === 1 ? 'pt' : 'pts',
                spoken: count(row.points, 'point'),
              }}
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

function describeRecord(row: TableRow): string {
  const difference = gamesDifference(row);
  const games = `Games ${difference > 0 ? '+' : ''}${String(difference).replace('-', '−')}`;
  return dotted(
    row.withdrawn && 'Withdrawn',
    row.played === 0 ? 'Yet to play' : dotted(`Won ${row.won} of ${row.played}`, games),
  );
}
