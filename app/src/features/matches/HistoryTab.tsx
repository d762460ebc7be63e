import { api, type Competition } from '@league/contract';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { PagedList } from '../../ui';
import { MatchCard } from './MatchCard';
import { NO_RESULTS } from './noResults';

export function HistoryTab({ competition: { id } }: { competition: Competition }): ReactNode {
  return (
    <PagedList
      read={usePagedRead(api.listHistory, { id })}
      empty={NO_RESULTS}
      renderItem={(match) => <MatchCard match={match} />}
    />
  );
}
