import { api } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { newId, useSend } from '../../api';
import { showToast } from '../../ui';
import { useDraftClub } from '../clubs/currentClub';
import { AnnouncementForm } from './AnnouncementForm';

export function NewAnnouncementScreen(): ReactNode {
  const send = useSend();
  const club = useDraftClub();
  const [draftId] = useState(newId);

  return (
    <AnnouncementForm
      heading="New announcement"
      submitLabel="Post and notify"
      club={club}
      draft={{ title: '', body: '', targetSports: [] }}
      onSubmit={async (draft) => {
        await send(api.postAnnouncement, { id: club.id, body: { ...draft, draftId } });
        showToast('Announcement posted');
      }}
    />
  );
}
