import type { Night } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { dotted, ListRow, ordinal, RowGroup, Section, SportMark, Stack } from '../../ui';
import { useMembership } from '../clubs/currentClub';
import { CourtCard } from './CourtCard';

/** Where the viewer is wanted on a club night that is under way. */
export function CourtCalls({ nights }: { nights: Night[] }): ReactNode {
  const me = useMembership();
  return nights
    .filter((night) => isTakingPart(night, me.id))
    .map((night) => {
      const { id, round, pointsTotal } = night;
      const index = round.matches.findIndex(({ mySide }) => mySide);
      const match = round.matches[index];
      return (
        <Stack key={id} gap="sm">
          <RowGroup>
            <NightRow night={night} />
          </RowGroup>
          {match && (
            <CourtCard key={match.id} match={match} court={index + 1} total={pointsTotal} />
          )}
        </Stack>
      );
    });
}

/** The nights that are just over. */
export function HomeNights({ nights }: { nights: Night[] }): ReactNode {
  const me = useMembership();
  const others = nights.filter((night) => !isTakingPart(night, me.id));
  if (others.length === 0) return null;
  return (
    <Section title="Club nights">
      <RowGroup>
        {others.map((night) => (
          <NightRow key={night.id} night={night} />
        ))}
      </RowGroup>
    </Section>
  );
}

function NightRow({ night }: { night: Night }): ReactNode {
  const navigation = useNavigation();
  const { id, competition } = night;
  return (
    <ListRow
      leading={<SportMark sport={competition.sport} />}
      title={competition.name}
      detail={describePart(night, useMembership().id)}
      onPress={() => navigation.navigate('Competition', { id })}
    />
  );
}

function isTakingPart({ competition, table }: Night, memberId: string): boolean {
  const isPlaying = table.some(({ members }) => members[0]?.id === memberId);
  return competition.status === 'live' && (isPlaying || competition.canManage);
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
