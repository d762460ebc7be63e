import type { Match } from '@league/contract';
import type { ReactNode } from 'react';
import { Section } from '../../ui';
import { MatchCard } from '../matches/MatchCard';
import { ResultToConfirm } from '../results/ResultToConfirm';

export function ResultsToConfirm({ matches }: { matches: Match[] }): ReactNode {
  const toConfirm = matches.filter(({ can }) => can.confirm);
  if (toConfirm.length === 0) return null;
  return (
    <Section title="Results to confirm">
      {toConfirm.map((match) => (
        <ResultToConfirm key={match.result?.entryId} match={match} />
      ))}
    </Section>
  );
}

export function WaitingOnOthers({ matches }: { matches: Match[] }): ReactNode {
  const waiting = matches.filter(({ can }) => !can.confirm);
  if (waiting.length === 0) return null;
  return (
    <Section title="Waiting on others">
      {waiting.map((match) => (
        <MatchCard key={match.id} match={match} withCompetition />
      ))}
    </Section>
  );
}
