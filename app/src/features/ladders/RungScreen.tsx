import { api } from '@league/contract';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { ListRow, Loaded, PagedList, RowGroup, Screen } from '../../ui';
import { MatchCard } from '../matches/MatchCard';
import { ChallengeForButton } from './ChallengeForButton';
import { MoveRungButton } from './MoveRungButton';
import { RungRow } from './RungRow';

/** One entrant's matches on a ladder. */
export function RungScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();
  const read = usePagedRead(api.getRung, { id: route.params.id });
  const first = read.data?.pages[0];
  const header = first && (
    <>
      <RowGroup>
        <RungRow rung={first.rung} />
        {first.rung.members.map(({ id, name }) => (
          <ListRow
            key={id}
            glyph={UserRound}
            title="Player's page"
            detail={name}
            onPress={() => navigation.navigate('Player', { id })}
          />
        ))}
      </RowGroup>
      {first.foothold && <ChallengeForButton foothold={first.foothold} />}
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
