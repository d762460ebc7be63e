import { nameSport, type SportRecord } from '@league/contract';
import type { ReactNode } from 'react';
import { Row, SportMark, Stack, Text } from '../../ui';

export function SportRecords({ sports }: { sports: SportRecord[] }): ReactNode {
  if (sports.length === 0) {
    return (
      <Text variant="small" colour="muted" centred>
        Not in a competition yet
      </Text>
    );
  }
  return (
    <Stack role="list" aria-label="Sports">
      {sports.map(({ sport, played, won }) => (
        <Row key={sport} accessible role="listitem">
          <SportMark sport={sport} size={32} />
          <Row wrap fill style={{ justifyContent: 'space-between', rowGap: 0 }}>
            <Text variant="strong">{nameSport(sport)}</Text>
            <Text variant="small" colour="muted" figures>
              {played === 0 ? 'Yet to play' : `Won ${won} of ${played}`}
            </Text>
          </Row>
        </Row>
      ))}
    </Stack>
  );
}
