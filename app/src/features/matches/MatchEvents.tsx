import {
  AUTO_CONFIRM_HOURS,
  type Match,
  type MatchEvent,
  type MatchEventKind,
} from '@league/contract';
import { describeGames } from '@league/rules';
import type { ReactNode } from 'react';
import { dotted, ListRow, nameInstant, RowGroup, Section } from '../../ui';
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

/** Who changed what, and when. */
export function MatchEvents({ match, events }: { match: Match; events: MatchEvent[] }): ReactNode {
  const { timeZone } = useClub();
  if (events.length === 0) return null;
  return (
    <Section title="What happened">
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
    </Section>
  );
}
