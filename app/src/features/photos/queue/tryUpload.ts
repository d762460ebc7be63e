import { api, Refusal, type CallOptions, type Client } from '@league/contract';
import type { QueuedPhoto } from './queuedPhoto';

/** One try. It throws if it counts against the photo, and is `postponed` if it doesn't. */
export async function tryUpload(
  call: Client,
  { uploadId, clubId, matchId }: QueuedPhoto,
  body: Uint8Array<ArrayBuffer>,
  options: CallOptions,
): Promise<'sent' | 'postponed'> {
  const endpoint = matchId ? api.uploadMatchPhoto : api.uploadProfilePhoto;
  try {
    await call(endpoint, { id: matchId ?? clubId, query: { uploadId }, body }, options);
    return 'sent';
  } catch (failure) {
    const counts =
      failure instanceof Refusal ? failure.code !== 'signedOut' : await isInReach(call);
    if (counts) throw failure;
    return 'postponed';
  }
}

/** Tells having no signal from an upload that breaks off while small requests get through. */
function isInReach(call: Client): Promise<boolean> {
  return call(api.getHealth, {}).then(
    () => true,
    () => false,
  );
}
