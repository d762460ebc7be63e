import type { Match } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useResultQueue } from '../../offline/useResultQueue';
import { Button, Card, RowGroup, Section, Text } from '../../ui';
import { FixtureRow } from '../fixtures/FixtureRow';
import { AllFixturesButton } from './AllFixturesButton';

interface Props {
  fixtures: Match[];
  /** Leaves room on the screen for what comes under it. */
  brief: boolean;
}

export function UpcomingFixtures({ fixtures, brief }: Props): ReactNode {
  const navigation = useNavigation();
  const [isUnfolded, setUnfolded] = useState(false);
  const unsent = useResultQueue((queue) => queue.unsent);
  const unplayed = fixtures.filter(({ id }) => !unsent.some(({ match }) => match.id === id));
  const shown = isUnfolded ? unplayed : unplayed.slice(0, brief ? 2 : 3);

  const unfold = (
    <Button
      compact
      kind="plain"
      label={`Show ${unplayed.length - shown.length} more`}
      onPress={() => setUnfolded(true)}
    />
  );
  return (
    <Section title="Upcoming fixtures" action={shown.length < unplayed.length && unfold}>
      {shown.length === 0 ? (
        <Card>
          <Text colour="muted">Nothing to play just now. Your next matches appear here.</Text>
          <Button
            compact
            kind="secondary"
            label="Find a competition"
            onPress={() => navigation.navigate('Tabs', { screen: 'Competitions' })}
          />
        </Card>
      ) : (
        <RowGroup>
          {shown.map((match) => (
            <FixtureRow key={match.id} match={match} withCompetition />
          ))}
        </RowGroup>
      )}
      {shown.length === unplayed.length && <AllFixturesButton />}
    </Section>
  );
}
