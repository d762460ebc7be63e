import { awardFor, pointsTableOf } from '@league/rules';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Facts, Loaded, Screen, Section, Text } from '../../ui';
import { useCompetition } from '../competitions/useCompetition';
import { explainOrder, explainPlay, explainPromotion, explainScoring } from './explain';
import { PointsGrid } from './PointsGrid';

export function RulesScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const read = useCompetition(route.params.id);

  return (
    <Screen title="Rules" subtitle={read.data?.name} refreshable>
      <Loaded read={read}>
        {(competition) => (
          <>
            <Facts title="Who you play" facts={explainPlay(competition)} />
            <Facts title="Scoring" facts={explainScoring(competition)} />
            <Section title="Points">
              <PointsGrid
                format={competition}
                renderCell={({ dropped, taker, label }) => {
                  const points = awardFor(pointsTableOf(competition), dropped)[taker];
                  return (
                    <Text role="img" aria-label={`${label}: ${points}`} centred figures>
                      {points}
                    </Text>
                  );
                }}
              />
            </Section>
            <Facts title="Standings" facts={explainOrder(competition)} />
            {competition.type === 'box' && (
              <Facts title="Going up and down" facts={explainPromotion(competition)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
