import { api, type Match } from '@league/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { newId, useSend } from '../../api';
import { useResultQueue } from '../../offline/useResultQueue';
import { useGoBack } from '../../ui';
import { useClub } from '../clubs/currentClub';
import type { FinishedScore } from './useScoreForm';

/** A result always goes by the queue, online or not. An admin's correction needs a connection. */
export function useSubmitScore(
  match: Match,
  isCorrection: boolean,
): UseMutationResult<void, Error, FinishedScore> {
  const clubId = useClub().id;
  const send = useSend();
  const save = useResultQueue((queue) => queue.save);
  const { id, competition, sideA, sideB, mySide } = match;

  return useMutation({
    async mutationFn(score: FinishedScore) {
      const entry = { ...score, entryId: newId() };
      if (isCorrection) await send(api.correctResult, { id, body: entry });
      else
        await save({
          version: 1,
          clubId,
          queuedAt: Date.now(),
          match: { id, competition, sideA, sideB, mySide },
          entry,
          refusal: null,
        });
    },
    onSuccess: useGoBack(),
  });
}
