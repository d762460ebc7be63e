import type { Competition } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Row } from '../../ui';
import { GenerateFixturesButton } from '../fixtures/GenerateFixturesButton';

export function CompetitionTools({ competition }: { competition: Competition }): ReactNode {
  const navigation = useNavigation();
  const { id, status } = competition;
  const look = { kind: 'secondary', compact: true, fill: true } as const;

  return (
    <Row wrap gap="sm">
      <Button
        {...look}
        label="Edit"
        onPress={() => navigation.navigate('EditCompetition', { id })}
      />
      {status !== 'finished' && (
        <Button
          {...look}
          label="Add players"
          onPress={() => navigation.navigate('AddPlayers', { id })}
        />
      )}
      {status === 'live' && <GenerateFixturesButton {...look} competition={competition} />}
    </Row>
  );
}
