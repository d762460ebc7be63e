import type { Match, MatchRatings, Person } from '@league/contract';
import type { ReactNode } from 'react';
import { Badge, Card, roomFor, Row, Section, SideAvatar, Stack, Text } from '../../ui';
import { peopleOn, sidesInOrder } from '../matches/sides';
import { ChanceBar } from './ChanceBar';
import { describeChange, signed } from './wording';

type Rated = MatchRatings['players'][number];

/** Before a match, each side's chance. After it, how it moved each rating. */
export function RatingsInMatch({
  match,
  chanceOfA,
  players,
}: MatchRatings & { match: Match }): ReactNode {
  if (players.length === 0) return null;
  const isFixture = chanceOfA !== null;
  const rows = sidesInOrder(match)
    .flatMap((side) => peopleOn(match, side))
    .map((person) => ({ person, rated: players.find(({ memberId }) => memberId === person.id) }));
  const isRough = rows.some(({ rated }) => rated?.isProvisional ?? true);

  return (
    <Section title={isFixture ? 'Chance of winning' : 'Ratings'}>
      <Card>
        {isFixture && <ChanceBar match={match} chanceOfA={chanceOfA} />}
        {rows.map((row) => (
          <RatingRow key={row.person.id} {...row} />
        ))}
        {isFixture && isRough && (
          <Text variant="small" colour="muted">
            A rough guide for now. It leans towards players with more results.
          </Text>
        )}
      </Card>
    </Section>
  );
}

function RatingRow({ person, rated }: { person: Person; rated?: Rated }): ReactNode {
  const note = rated ? rated.isProvisional && 'Provisional' : 'No rating yet';
  const change = rated?.change ?? null;
  const spoken = [person.name, rated?.value, change !== null && describeChange(change), note];
  return (
    <Row wrap gap="sm" accessible role="group" aria-label={spoken.filter(Boolean).join(', ')}>
      <SideAvatar people={[person]} size={32} />
      <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: roomFor(person.name) }}>
        <Text>{person.name}</Text>
        {note && (
          <Text variant="small" colour="muted">
            {note}
          </Text>
        )}
      </Stack>
      <Text variant="strong" figures>
        {rated?.value}
      </Text>
      {change !== null && <Badge label={signed(change)} tone={change < 0 ? 'danger' : 'good'} />}
    </Row>
  );
}
