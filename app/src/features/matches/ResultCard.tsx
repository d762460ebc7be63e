import type { Match, ResultEntry } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  Badge,
  Card,
  dotted,
  nameDay,
  Row,
  Stack,
  Text,
  TouchableCard,
  type BadgeProps,
} from '../../ui';
import { useToday } from '../clubs/currentClub';
import { Scoreline } from './Scoreline';
import { describeVerdict, nameMatch, type Meeting } from './sides';

interface Props {
  match: Meeting & Pick<Match, 'id'>;
  result: ResultEntry;
  badge?: BadgeProps;
  withCompetition?: boolean;
  /** What can be done about it. */
  children?: ReactNode;
}

export function ResultCard({ match, result, badge, withCompetition, children }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card>
      <TouchableCard
        label={dotted(nameMatch(match), describeVerdict(match, result), badge?.label)}
        onPress={() => navigation.navigate('Match', { id: match.id })}
      >
        <Stack>
          <Row wrap gap="sm" style={{ justifyContent: 'space-between' }}>
            <Text variant="label" colour="muted">
              {dotted(
                withCompetition && match.competition.name,
                result.playedOn && nameDay(result.playedOn, today),
              )}
            </Text>
            {badge && <Badge {...badge} />}
          </Row>
          <Scoreline meeting={match} score={result} />
        </Stack>
      </TouchableCard>
      {children}
    </Card>
  );
}
