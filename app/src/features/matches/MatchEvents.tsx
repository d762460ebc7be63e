import {
  api,
  AUTO_CONFIRM_HOURS,
  LIMITS,
  type Match,
  type MatchEvent,
  type MatchEventKind,
} from '@league/contract';
import { describeGames } from '@league/rules';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { Button, dotted, itemsOf, ListRow, nameInstant, RowGroup, Section } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { OUTCOME_LABELS } from '../results/OutcomeFields';
import { sidesInOrder } from './sides';

const DEEDS: Record<MatchEventKind, string> = {
  entered: 'entered the result',
  edited: 'edited the result',
  agreed: 'entered the same score',
  confirmed: 'confirmed it',
  disputed: 'disputed it',
  corrected: 'corrected the result',
  voided: 'voided the result',
  withdrawn: 'withdrew the challenge',
};

interface Props {
  match: Match;
  events: MatchEvent[];
}

/** Who changed what, and when. */
export function MatchEvents(props: Props): ReactNode {
  const { length } = props.events;
  if (length === 0) return null;
  return (
    <Section title="What happened">
      {length < LIMITS.pageSize ? <EventRows {...props} /> : <PagedEvents {...props} />}
    </Section>
  );
}

function PagedEvents({ match, events }: Props): ReactNode {
  const read = usePagedRead(api.listMatchEvents, { id: match.id });
  return (
    <>
      {read.hasNextPage && (
        <Button
          compact
          kind="plain"
          label="Show earlier"
          busy={read.isFetchingNextPage}
          onPress={() => void read.fetchNextPage()}
        />
      )}
      <EventRows match={match} events={read.data ? itemsOf(read.data).reverse() : events} />
    </>
  );
}

function EventRows({ match, events }: Props): ReactNode {
  const { timeZone } = useClub();
  return (
    <RowGroup>
      {events.map(({ id, actorName, kind, result, at }) => (
        <ListRow
          key={id}
          title={
            actorName
              ? `${actorName} ${DEEDS[kind]}`
              : `Confirmed automatically after ${AUTO_CONFIRM_HOURS} hours`
          }
          detail={dotted(
            nameInstant(at, timeZone, new Date()),
            result && describeGames(result.games, sidesInOrder(match)[0]),
            result?.concededBy && OUTCOME_LABELS[result.outcome],
          )}
        />
      ))}
    </RowGroup>
  );
}
