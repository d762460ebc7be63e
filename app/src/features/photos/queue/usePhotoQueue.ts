import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { newId } from '../../../api';
import type { PickedPicture } from '../../../ports/photoPicker';
import { useClub } from '../../clubs/currentClub';
import type { PhotoQueue, PhotoQueueStore } from './photoQueue';
import type { QueuedPhoto } from './queuedPhoto';

export const PhotoQueueContext = createContext<PhotoQueueStore | null>(null);

export function usePhotoQueue(): PhotoQueue {
  const store = use(PhotoQueueContext);
  if (!store) throw new Error('Render this inside PhotoQueueProvider');
  return useStore(store);
}

/** This club's photos that are still on the phone. */
export function useQueuedPhotos(): QueuedPhoto[] {
  const club = useClub();
  return usePhotoQueue().photos.filter(({ clubId }) => clubId === club.id);
}

/** A photo always goes by the queue, online or not. With no match, it is a profile photo. */
export function useAddPhoto(matchId: string | null): (picture: PickedPicture) => Promise<void> {
  const clubId = useClub().id;
  const { add } = usePhotoQueue();
  return ({ bytes }) => add({ uploadId: newId(), clubId, matchId }, bytes);
}
