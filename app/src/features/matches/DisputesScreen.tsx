import { api } from '@league/contract';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { PagedList, Screen } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { MatchCard } from './MatchCard';

export function DisputesScreen(): ReactNode {
  const disputes = usePagedRead(api.listDisputes, { id: useClub().id });
  return (
    <Screen title="Disputes" subtitle="Open one to settle it" fixed>
      <PagedList
        read={disputes}
        empty={{
          glyph: Scale,
          title: 'No disputes',
          detail: 'If players disagree on a score, it waits here for you.',
        }}
        renderItem={(match) => <MatchCard match={match} withCompetition />}
      />
    </Screen>
  );
}
