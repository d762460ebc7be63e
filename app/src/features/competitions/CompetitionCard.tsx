import { entrantNoun, isChallengeLadder, isNight, type Competition } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  Badge,
  Card,
  count,
  dotted,
  nameDay,
  nameDeadline,
  ordinal,
  Row,
  SportMark,
  Stack,
  Text,
  TouchableCard,
} from '../../ui';
import { useToday } from '../clubs/currentClub';
import { namePeriod } from '../periods/wording';
import { describeKind } from './labels';

export function CompetitionCard({ competition }: { competition: Competition }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { id, name, sport, status, endDate, entrantCount } = competition;
  const place = describePlace(competition);
  // One week's night is otherwise just like the next.
  const day = isNight(competition) && nameDay(competition.startDate, today);
  const timeLeft =
    status === 'live' && endDate && (endDate < today ? 'Ended' : nameDeadline(endDate, today));

  return (
    <TouchableCard
      label={dotted(name, describeKind(competition), place)}
      onPress={() => navigation.navigate('Competition', { id })}
    >
      <Card>
        <Row>
          <SportMark sport={sport} size={44} />
          <Stack gap="none" fill>
            <Text variant="heading">{name}</Text>
            <Text variant="small" colour="muted">
              {describeKind(competition)}
            </Text>
          </Stack>
        </Row>
        <Row wrap gap="sm">
          {status === 'draft' && <Badge tone="warning" label="Draft" />}
          {status === 'finished' && <Badge label="Finished" />}
          {place && <Badge tone="good" label={place} />}
          <Text variant="small" colour="muted">
            {dotted(
              namePeriod(competition),
              count(entrantCount, entrantNoun(competition)),
              day,
              timeLeft,
            )}
          </Text>
        </Row>
      </Card>
    </TouchableCard>
  );
}

function describePlace({ myPlace, status, boxCount, ...kind }: Competition): string | null {
  if (!myPlace || status === 'draft') return null;
  if (isChallengeLadder(kind))
    return `${status === 'finished' ? 'You finished' : "You're"} on rung ${myPlace.rank}`;
  if (myPlace.played === 0) return boxCount > 1 ? `You're in box ${myPlace.box}` : "You're in";
  return `${status === 'finished' ? 'You were' : "You're"} ${ordinal(myPlace.rank)}${boxCount > 1 ? ` in box ${myPlace.box}` : ''}`;
}
