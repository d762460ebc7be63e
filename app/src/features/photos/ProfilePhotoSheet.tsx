import type { Photo } from '@league/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Avatar, Button, IconButton, ListRow, RowGroup, Sheet, Text } from '../../ui';
import { InactiveNotice } from '../subscription/InactiveNotice';
import { PHOTO_BADGES } from './labels';
import type { QueuedPhoto } from './queue/queuedPhoto';
import { QueuedPhotoCard } from './QueuedPhotos';
import { RemovePhotoSheet } from './RemovePhotoSheet';

interface Props {
  photos: Photo[];
  queued: QueuedPhoto | undefined;
  /** Missing while the club is inactive. */
  onChoose: (() => void) | undefined;
  onClose: () => void;
}

export function ProfilePhotoSheet({ photos, queued, onChoose, onClose }: Props): ReactNode {
  const [removing, setRemoving] = useState<Photo | null>(null);
  if (removing) return <RemovePhotoSheet photo={removing} onClose={onClose} />;

  return (
    <Sheet title="Your photo" onClose={onClose}>
      <Text colour="muted">This club sees a new photo once an admin approves it.</Text>
      {queued && <QueuedPhotoCard photo={queued} />}
      {photos.map((photo) => {
        const standing = PHOTO_BADGES[photo.status]?.label ?? 'Shown to the club';
        const photoUrl = photo.status === 'rejected' ? null : photo.url;
        return (
          <RowGroup key={photo.id}>
            <ListRow
              leading={<Avatar person={{ ...photo.uploader, photoUrl }} size={48} />}
              title={standing}
              actions={
                <IconButton
                  label={`Remove photo: ${standing}`}
                  glyph={Trash}
                  colour="danger"
                  onPress={() => setRemoving(photo)}
                />
              }
            />
          </RowGroup>
        );
      })}
      {onChoose ? (
        <Button kind="secondary" glyph={ImagePlus} label="Choose a new photo" onPress={onChoose} />
      ) : (
        <InactiveNotice />
      )}
    </Sheet>
  );
}
