import type { Night, NightRow } from '@league/contract';
import type { ReactNode } from 'react';
import { count, dotted, RowGroup, Stack, Text } from '../../ui';
import { StandingRow } from '../standings/StandingRow';
import { nameAverage } from './wording';

const RULE =
  'Ranked by average points a match, so resting, coming late or leaving early costs nothing. ' +
  'Anyone with under half the matches of the busiest player is made up to half with draws. ' +
  'Level players are split by their share of wins.';

export function NightTable({ night: { table, competition } }: { night: Night }): ReactNode {
  return (
    <>
      <Stack role="list" aria-label="Table">
        <RowGroup>
          {table.map((row) => (
            <StandingRow
              key={row.id}
              row={row}
              isMine={row.id === competition.myPlace?.entrantId}
              record={describeRecord(row)}
              score={{
                figure: nameAverage(row),
                unit: 'avg',
                spoken: `${nameAverage(row)} points a match`,
              }}
            />
          ))}
        </RowGroup>
      </Stack>
      <Text variant="small" colour="muted">
        {RULE}
      </Text>
    </>
  );
}

function describeRecord({ withdrawn, played, won, points, madeUp }: NightRow): string {
  return dotted(
    withdrawn && 'Left',
    played === 0 ? 'Yet to play' : dotted(count(points, 'pt'), `Won ${won} of ${played}`),
    madeUp > 0 && `${count(madeUp, 'draw')} added`,
  );
}
