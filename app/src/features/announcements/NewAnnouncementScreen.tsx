import { api } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { newId, useSend } from '../../api';
import { showToast } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { AnnouncementForm } from './AnnouncementForm';

export function NewAnnouncementScreen(): ReactNode {
  const send = useSend();
  // A draft stays with its club, even if a tapped notification opens another meanwhile.
  const [club] = useState(useClub());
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
