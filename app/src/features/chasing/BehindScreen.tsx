import { api, type Backlog, type PlayerBehind } from '@league/contract';
import type { Day } from '@league/rules';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { Avatar, dotted, ListRow, nameAge, nameDeadline, PagedList } from '../../ui';
import { RowGroup, Screen } from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';

export function BehindScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const players = usePagedRead(api.listPlayersBehind, { id: useClub().id });

  return (
    <Screen title="Who is behind" subtitle="The app reminds them near each deadline" fixed>
      <PagedList
        joined
        read={players}
        empty={{
          glyph: CircleCheck,
          title: 'Everyone is on track',
          detail: 'A player shows here with a match overdue, or too many left for the time.',
        }}
        renderItem={(player) => (
          <RowGroup>
            <ListRow
              leading={<Avatar person={player} />}
              title={player.name}
              detail={[
                ...player.backlogs.flatMap((backlog) => describeBacklog(backlog, today)),
                ...describeChasing(player),
              ].join('\n')}
              onPress={() => navigation.navigate('Player', { id: player.id })}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}

function describeBacklog(
  { name, endDate, total, outstanding, overdue }: Backlog,
  today: Day,
): string[] {
  const urgency = overdue > 0 ? `${overdue} overdue` : endDate && nameDeadline(endDate, today);
  return [name, dotted(`${outstanding} of ${total} to arrange`, urgency)];
}

function describeChasing({ hasAccount, remindedAt }: PlayerBehind): string[] {
  if (!hasAccount) return ['No account, so no reminders'];
  return remindedAt ? [`Reminded ${nameAge(Date.now() - Date.parse(remindedAt))}`] : [];
}
