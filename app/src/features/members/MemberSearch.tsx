import { api, type Member } from '@league/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { Avatar, dotted, ListRow, PagedList, RowGroup } from '../../ui';
import { useSearchBox } from './useSearchBox';

interface Props {
  clubId: string;
  canChoose?: (member: Member) => boolean;
  onChoose: (member: Member) => void;
}

/** A club's members, narrowed as a name is typed. Put it in a `Screen` that is `fixed`. */
export function MemberSearch({ clubId, canChoose = () => true, onChoose }: Props): ReactNode {
  const { search, searchBox } = useSearchBox();
  const members = usePagedRead(api.listMembers, {
    id: clubId,
    query: { search },
  });

  return (
    <>
      {searchBox}
      <PagedList
        joined
        read={members}
        empty={{ glyph: Users, title: 'Nobody of that name', detail: 'Try a part of it.' }}
        renderItem={(member) => (
          <RowGroup>
            <ListRow
              leading={<Avatar person={member} />}
              title={member.name}
              detail={dotted(
                member.role === 'admin' && 'Admin',
                !member.hasAccount && 'No account',
              )}
              onPress={canChoose(member) ? () => onChoose(member) : undefined}
            />
          </RowGroup>
        )}
      />
    </>
  );
}
