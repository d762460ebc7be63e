import { api, isSubscribed, type Photo } from '@league/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api';
import { usePendingResult } from '../../offline/useResultQueue';
import { Button } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { PhotoCard } from './PhotoCard';
import { PhotoSheet } from './PhotoSheet';
import { useAddPhoto, useQueuedPhotos } from './queue/usePhotoQueue';
import { QueuedPhotoCard } from './QueuedPhotos';
import { usePicker } from './usePicker';

export function MatchPhotos({ matchId }: { matchId: string }): ReactNode {
  const { photos = [], canAdd = false } = useRead(api.listMatchPhotos, { id: matchId }).data ?? {};
  const queued = useQueuedPhotos().find((photo) => photo.matchId === matchId);
  const hasUnsentResult = usePendingResult(matchId) !== undefined;
  const isOpen = isSubscribed(useClub());
  const picker = usePicker('match', useAddPhoto(matchId));
  const [opened, setOpened] = useState<Photo | null>(null);
  const hasOwn = photos.some(({ can, status }) => can.remove && status !== 'rejected');

  return (
    <>
      {queued && <QueuedPhotoCard photo={queued} />}
      {photos.map((photo) => (
        <PhotoCard key={photo.id} photo={photo} onOpen={() => setOpened(photo)} />
      ))}
      {isOpen && (canAdd || hasUnsentResult) && (
        <Button
          kind="secondary"
          glyph={ImagePlus}
          label={hasOwn || queued ? 'Change your photo' : 'Add a photo'}
          onPress={picker.open}
        />
      )}
      {picker.prompt}
      {opened && <PhotoSheet photo={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
