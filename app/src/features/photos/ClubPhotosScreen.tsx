import { api, type Photo } from '@league/contract';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { PagedList, Screen } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { PhotoCard } from './PhotoCard';
import { PhotoSheet } from './PhotoSheet';

/** Every photo that the club can see, so that any of them can be reported, hidden or removed. */
export function ClubPhotosScreen(): ReactNode {
  const photos = usePagedRead(api.listClubPhotos, { id: useClub().id });
  const [opened, setOpened] = useState<Photo | null>(null);

  return (
    <Screen title="Club photos" fixed>
      <PagedList
        read={photos}
        empty={{
          glyph: Images,
          title: 'No photos yet',
          detail: 'Add one when you enter a score, or from your profile.',
        }}
        renderItem={(photo) => <PhotoCard photo={photo} onOpen={() => setOpened(photo)} />}
      />
      {opened && <PhotoSheet photo={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
