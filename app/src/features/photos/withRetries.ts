import { Refusal, Unreachable, type CallOptions } from '@league/contract';
import { MINUTE_MS } from '@league/rules';
import { backoffMs } from '../../offline/backoff';

const RETRIES = 3;

// A picture on one bar of signal needs far longer than other requests are given.
const TIMEOUT_MS = 2 * MINUTE_MS;

export const UPLOAD_FAILED = 'Upload failed';

/** Tries an upload, and up to three times more unless the fault is the upload's own. */
export async function withRetries<Outcome>(
  upload: (options: CallOptions) => Promise<Outcome>,
): Promise<Outcome> {
  for (let failures = 0; ; failures += 1) {
    try {
      return await upload({ signal: AbortSignal.timeout(TIMEOUT_MS) });
    } catch (failure) {
      if (failures === RETRIES || !mayPass(failure)) throw failure;
      await new Promise((resume) => setTimeout(resume, backoffMs(failures)));
    }
  }
}

export function whyUploadFailed(failure: unknown): string {
  return failure instanceof Refusal ? failure.message : 'Check your signal, and try again';
}

function mayPass(failure: unknown): boolean {
  if (failure instanceof Refusal) return ['serverFault', 'unavailable'].includes(failure.code);
  return failure instanceof Unreachable;
}
