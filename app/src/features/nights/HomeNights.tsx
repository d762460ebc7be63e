import type { Night } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { dotted, ListRow, ordinal, RowGroup, SportMark, Stack } from '../../ui';
import { useMembership } from '../clubs/currentClub';
import { CourtCard } from './CourtCard';

/** Where the viewer is wanted on a club night, and the way to the rest of it. */
export function HomeNights({ nights }: { nights: Night[] }): ReactNode {
  const navigation = useNavigation();
  const me = useMembership();

  return nights.map((night) => {
    const { id, competition, round, pointsTotal } = night;
    const index = round.matches.findIndex(({ mySide }) => mySide);
    const match = competition.status === 'live' && round.matches[index];
    return (
      <Stack key={id} gap="sm">
        <RowGroup>
          <ListRow
            leading={<SportMark sport={competition.sport} />}
            title={competition.name}
            detail={describePart(night, me.id)}
            onPress={() => navigation.navigate('Competition', { id })}
          />
        </RowGroup>
        {match && <CourtCard key={match.id} match={match} court={index + 1} total={pointsTotal} />}
      </Stack>
    );
  });
}

function describePart({ competition, round, table }: Night, memberId: string): string {
  const row = table.find(({ members }) => members[0]?.id === memberId);
  const place = row && row.played > 0 && ordinal(row.rank);
  if (competition.status === 'finished')
    return dotted(place && `You were ${place}`, 'See the podium');

  const isOffCourt = row && !row.withdrawn && !round.matches.some(({ mySide }) => mySide);
  const isResting = round.resting.some(({ id }) => id === memberId);
  return dotted(
    `Round ${round.number}`,
    isOffCourt && (isResting ? 'You rest this round' : 'You join the next round'),
    place && `You're ${place}`,
  );
}
