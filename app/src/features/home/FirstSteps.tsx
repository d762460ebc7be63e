import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, Text } from '../../ui';
import type { AdminSummary } from './adminSummary';

const STEPS = {
  invite: {
    label: 'Invite players',
    screen: 'Invites',
    detail: 'Share one code with the whole club. Players join for free.',
  },
  start: {
    label: 'Start a competition',
    screen: 'NewCompetition',
    detail: 'Set up a box league, a ladder or a round of fixtures.',
  },
} as const;

/** A new club's next step. */
export function FirstSteps({ hasPlayers, hasCompetition }: AdminSummary): ReactNode {
  const navigation = useNavigation();
  if (hasPlayers && hasCompetition) return null;

  const next = STEPS[hasPlayers ? 'start' : 'invite'];
  return (
    <Card>
      <Text variant="label" colour="accent">
        Step {hasPlayers || hasCompetition ? 2 : 1} of 2
      </Text>
      <Text>{next.detail}</Text>
      <Button label={next.label} onPress={() => navigation.navigate(next.screen)} />
      {!hasCompetition && (
        <Button
          kind="secondary"
          label="Import a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </Card>
  );
}
