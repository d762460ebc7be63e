import { isSubscribed, type api, type Photo, type Reply } from '@league/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { usePendingResult } from '../../offline/useResultQueue';
import { Button } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { PhotoCard } from './PhotoCard';
import { PhotoSheet } from './PhotoSheet';
import { useAddPhoto, useQueuedPhotos } from './queue/usePhotoQueue';
import { QueuedPhotoCard } from './QueuedPhotos';
import { usePicker } from './usePicker';

type Props = Partial<Reply<typeof api.listMatchPhotos>> & { matchId: string };

export function MatchPhotos({ matchId, photos = [], canAdd = false }: Props): ReactNode {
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
