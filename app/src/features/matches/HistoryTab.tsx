import { api, type Competition } from '@league/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { PagedList } from '../../ui';
import { MatchCard } from './MatchCard';

export function HistoryTab({ competition: { id } }: { competition: Competition }): ReactNode {
  return (
    <PagedList
      read={usePagedRead(api.listHistory, { id })}
      empty={{
        glyph: ScrollText,
        title: 'No results yet',
        detail: 'A match appears here once its result is confirmed.',
      }}
      renderItem={(match) => <MatchCard match={match} />}
    />
  );
}
