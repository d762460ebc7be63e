import { api, type Match } from '@league/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { newId, useSend } from '../../api';
import { useResultQueue } from '../../offline/useResultQueue';
import type { PickedPicture } from '../../ports/photoPicker';
import { feelSuccess, showFailure } from '../../ui';
import { useDraftClub } from '../clubs/currentClub';
import { useAddPhoto } from '../photos/queue/usePhotoQueue';
import type { FinishedScore } from './useScoreForm';

interface Submission {
  isCorrection: boolean;
  picture?: PickedPicture | null;
  onDone: () => void;
}

/** A result always goes by the queue, online or not. An admin's correction needs a connection. */
export function useSubmitScore(
  match: Match,
  { isCorrection, picture, onDone }: Submission,
): UseMutationResult<unknown, Error, FinishedScore> {
  const clubId = useDraftClub().id;
  const send = useSend();
  const addPhoto = useAddPhoto(match.id);
  const enqueue = useResultQueue((queue) => queue.add);
  const { id, competition, sideA, sideB, mySide } = match;

  return useMutation({
    async mutationFn(score: FinishedScore) {
      const entry = { ...score, entryId: newId() };
      if (isCorrection) await send(api.correctResult, { id, body: entry });
      else await enqueue({ clubId, match: { id, competition, sideA, sideB, mySide }, entry });
      // The result is safe by now, whatever becomes of its photo.
      const [photo] = await Promise.allSettled(picture ? [addPhoto(picture)] : []);
      return photo;
    },
    onSuccess(photo) {
      feelSuccess();
      onDone();
      // Last, so that no news of the result covers it.
      if (photo?.status === 'rejected') showFailure(photo.reason);
    },
  });
}
