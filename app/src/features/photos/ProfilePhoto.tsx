import { api, isSubscribed, type Person, type Photo } from '@league/contract';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../api';
import { Avatar, Icon, radius, space, TONES, TouchableCard, useTheme } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { ProfilePhotoSheet } from './ProfilePhotoSheet';
import type { QueuedPhoto } from './queue/queuedPhoto';
import { useAddPhoto, useQueuedPhotos } from './queue/usePhotoQueue';
import { usePicker } from './usePicker';

const MARKS = {
  none: { glyph: Camera, tone: 'good', label: 'Add your photo' },
  settled: { glyph: Camera, tone: 'good', label: 'Change your photo' },
  waiting: { glyph: Clock, tone: 'warning', label: 'Your photo is waiting' },
  stuck: { glyph: CircleAlert, tone: 'danger', label: 'Your photo needs attention' },
} as const;

/** The viewer's own avatar, which is also the way to change it. */
export function ProfilePhoto({ name }: Pick<Person, 'name'>): ReactNode {
  const theme = useTheme();
  const club = useClub();
  const photos = useRead(api.getPhotoSettings, { id: club.id }).data?.profilePhotos ?? [];
  const queued = useQueuedPhotos().find(({ matchId }) => !matchId);
  const [isOpen, setOpen] = useState(false);
  const add = useAddPhoto(null);
  const picker = usePicker('profile', (picture) => add(picture).then(() => setOpen(true)));
  const choose = isSubscribed(club) ? picker.open : undefined;

  const state = stateOf(queued, photos[0]);
  const { glyph, tone, label } = MARKS[state];
  const photoUrl = photos.find(({ status }) => status !== 'rejected')?.url ?? null;

  return (
    <>
      <TouchableCard
        label={label}
        onPress={state === 'none' && choose ? choose : () => setOpen(true)}
      >
        <Avatar person={{ name, photoUrl }} size={64} />
        <View
          style={[
            styles.mark,
            { backgroundColor: theme[TONES[tone].fill], borderColor: theme.card },
          ]}
        >
          <Icon glyph={glyph} colour={TONES[tone].ink} size={16} />
        </View>
      </TouchableCard>
      {isOpen && (
        <ProfilePhotoSheet
          photos={photos}
          queued={queued}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
      {picker.prompt}
    </>
  );
}

function stateOf(queued: QueuedPhoto | undefined, newest: Photo | undefined): keyof typeof MARKS {
  if (queued) return queued.failure ? 'stuck' : 'waiting';
  if (!newest) return 'none';
  if (newest.status === 'approved') return 'settled';
  return newest.status === 'pending' ? 'waiting' : 'stuck';
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
  },
});
