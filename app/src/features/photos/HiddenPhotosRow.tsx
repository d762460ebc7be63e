import { api, type Person } from '@league/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { Avatar, Button, count, ListRow, RowGroup, Sheet } from '../../ui';
import { useClub } from '../clubs/currentClub';

/** The way back to the photos that the viewer has hidden. */
export function HiddenPhotosRow(): ReactNode {
  const { id } = useClub();
  const members = useRead(api.getPhotoSettings, { id }).data?.hiddenMembers ?? [];
  return members.length > 0 && <HiddenMembers members={members} />;
}

function HiddenMembers({ members }: { members: Person[] }): ReactNode {
  const { id } = useClub();
  const [isOpen, setOpen] = useState(false);
  const show = useWrite(api.showPhotosOf);

  return (
    <>
      <ListRow
        glyph={EyeOff}
        title="Hidden photos"
        detail={`From ${count(members.length, 'member')}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Hidden photos" onClose={() => setOpen(false)}>
          <RowGroup>
            {members.map((member) => (
              <ListRow
                key={member.id}
                leading={<Avatar person={member} />}
                title={member.name}
                actions={
                  <Button
                    compact
                    kind="secondary"
                    label="Show"
                    spokenLabel={`Show photos from ${member.name}`}
                    busy={show.isPending && show.variables.memberId === member.id}
                    onPress={() => show.mutate({ id, memberId: member.id })}
                  />
                }
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
