import type { Client } from '@league/contract';
import { backoffMs } from '../../../offline/backoff';
import { onChanceToConnect } from '../../../offline/connection';
import type { ResultQueueStore } from '../../../offline/resultQueue';
import { whyUploadFailed, withRetries } from '../withRetries';
import type { PhotoQueueStore } from './photoQueue';
import type { QueuedPhoto } from './queuedPhoto';
import { tryUpload } from './tryUpload';

/** Sends queued photos in order, each after its result. Returns what stops it. */
export function startSendingPhotos(
  queue: PhotoQueueStore,
  results: ResultQueueStore,
  call: Client,
  refresh: () => Promise<void>,
): () => void {
  const { bytesOf, remove, setFailure } = queue.getState();
  let isBusy = true;
  let isStopped = false;
  let postponements = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const isDue = ({ failure, matchId }: QueuedPhoto): boolean =>
    !failure && !results.getState().unsent.some(({ match }) => match.id === matchId);

  async function send(photo: QueuedPhoto): Promise<'sent' | 'postponed' | 'failed'> {
    try {
      return await withRetries(async (options) => {
        const bytes = await bytesOf(photo);
        // Once stopped, the client may hold another account's session.
        if (isStopped) return 'postponed';
        return bytes ? tryUpload(call, photo, bytes, options) : 'sent';
      });
    } catch (failure) {
      await setFailure(photo, whyUploadFailed(failure));
      return 'failed';
    }
  }

  /** False if the photo has to wait. */
  async function dealWith(photo: QueuedPhoto): Promise<boolean> {
    const outcome = await send(photo);
    if (outcome === 'sent') await refresh().then(() => remove(photo));
    return outcome !== 'postponed';
  }

  async function sendNext(): Promise<void> {
    const photo = queue.getState().photos.find(isDue);
    if (!photo || isBusy || isStopped) return;
    clearTimeout(retry);
    isBusy = true;
    const isDealtWith = await dealWith(photo).catch(() => false);
    isBusy = false;
    postponements = isDealtWith ? 0 : postponements + 1;
    retry = setTimeout(wake, isDealtWith ? 0 : backoffMs(postponements));
  }

  function wake(): void {
    void sendNext();
  }

  const subscriptions = [queue.subscribe(wake), results.subscribe(wake), onChanceToConnect(wake)];
  // Until the results have been read from disk, a photo would seem to have none to wait for.
  void results
    .getState()
    .reload()
    .then(() => {
      isBusy = false;
      wake();
    });
  return () => {
    isStopped = true;
    clearTimeout(retry);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
