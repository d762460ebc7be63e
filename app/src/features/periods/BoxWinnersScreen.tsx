import { api, nameSide } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { count, dotted, ListRow, PagedList, RowGroup, Screen, SideAvatar } from '../../ui';
import { useCompetition } from '../competitions/useCompetition';
import { namePeriod } from './wording';

export function BoxWinnersScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { data } = useCompetition(id);
  const winners = usePagedRead(api.listBoxWinners, { id });

  return (
    <Screen title="Box winners" subtitle={data && dotted(data.name, namePeriod(data))} fixed>
      <PagedList
        read={winners}
        empty={{ glyph: Trophy, title: 'No winners', detail: 'Nothing was played in this period.' }}
        renderItem={({ box, members, points }) => (
          <RowGroup>
            <ListRow
              leading={<SideAvatar people={members} size={40} />}
              title={nameSide(members)}
              detail={dotted(`Box ${box}`, count(points, 'point'))}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
