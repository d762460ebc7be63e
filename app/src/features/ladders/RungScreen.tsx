import { api } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { Loaded, PagedList, RowGroup, Screen } from '../../ui';
import { MatchCard } from '../matches/MatchCard';
import { MoveRungButton } from './MoveRungButton';
import { RungRow } from './RungRow';

/** One entrant's matches on a ladder. */
export function RungScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const read = usePagedRead(api.getRung, { id: route.params.id });
  const first = read.data?.pages[0];
  const header = first && (
    <>
      <RowGroup>
        <RungRow rung={first.rung} />
      </RowGroup>
      {first.competition.canManage && first.competition.status === 'live' && (
        <MoveRungButton from={first.rung} ladder={first.competition} />
      )}
    </>
  );

  return (
    <Screen title="Ladder record" subtitle={first?.competition.name} fixed>
      <Loaded read={read}>
        {() => (
          <PagedList
            read={read}
            header={header}
            empty={{
              glyph: ScrollText,
              title: 'No matches yet',
              detail: 'Challenges appear here, sent and received.',
            }}
            renderItem={(match) => <MatchCard match={match} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
