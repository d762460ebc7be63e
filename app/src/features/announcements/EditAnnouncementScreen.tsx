import { api } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSend } from '../../api';
import { NotLoadedScreen, showToast } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { AnnouncementForm } from './AnnouncementForm';
import { useAnnouncement } from './useAnnouncement';

const HEADING = 'Edit announcement';

export function EditAnnouncementScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const send = useSend();
  const club = useClub();
  const read = useAnnouncement(id);

  if (!read.data) {
    return <NotLoadedScreen title={HEADING} read={read} />;
  }

  const { title, body, targetSports } = read.data;
  return (
    <AnnouncementForm
      heading={HEADING}
      submitLabel="Save"
      club={club}
      draft={{ title, body, targetSports }}
      onSubmit={async (draft) => {
        await send(api.editAnnouncement, { id, body: draft });
        showToast('Saved, with no new notification');
      }}
    />
  );
}
