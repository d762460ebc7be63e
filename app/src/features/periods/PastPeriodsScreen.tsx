import { api, nameSide, type PastPeriod } from '@league/contract';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { Button, Card, Icon, PagedList, Row, Screen, Stack, Text } from '../../ui';
import { useCompetition } from '../competitions/useCompetition';
import { describeDates } from './wording';

export function PastPeriodsScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const periods = usePagedRead(api.listPastPeriods, { id });

  return (
    <Screen title="Past periods" subtitle={useCompetition(id).data?.name} fixed>
      <PagedList
        read={periods}
        empty={{ glyph: Trophy, title: 'None yet', detail: 'A period appears here once closed.' }}
        renderItem={(period) => <PeriodCard past={period} />}
      />
    </Screen>
  );
}

function PeriodCard({ past }: { past: PastPeriod }): ReactNode {
  const navigation = useNavigation();
  const { id, period, champions } = past;
  const look = { kind: 'secondary', compact: true, fill: true } as const;

  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" role="heading" aria-level={2}>
          Period {period}
        </Text>
        <Text variant="small" colour="muted">
          {describeDates(past)}
        </Text>
      </Stack>
      {champions.length > 0 && (
        <Row gap="sm">
          <Icon glyph={Trophy} colour="accent" />
          <Text variant="strong" fill>
            {champions.map(nameSide).join(', ')} {champions.length > 1 ? 'shared' : 'won'} box 1
          </Text>
        </Row>
      )}
      <Row wrap gap="sm">
        <Button
          {...look}
          label="Winners"
          spokenLabel={`Winners of period ${period}`}
          onPress={() => navigation.navigate('BoxWinners', { id })}
        />
        <Button
          {...look}
          label="Tables"
          spokenLabel={`Tables of period ${period}`}
          onPress={() => navigation.navigate('Competition', { id })}
        />
      </Row>
    </Card>
  );
}
