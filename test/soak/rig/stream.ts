import { api, type Client, type Topic } from '@league/contract';
import { backOff, isPassing } from './phone.ts';
import type { Rig } from './rig.ts';

/** What a check changes at a quiet point, to learn who hears of it. */
const ROLL_CALL: Topic = 'invites';

/** One member's event stream. */
export interface Stream {
  /** How many connections are open now. */
  open: number;
  /** Goes up on hearing the roll call, and on connecting, when the app fetches everything anyway. */
  refreshes: number;
  /** Connects once. It resolves when the server has answered, and leaves the server to end it. */
  connect: (clubId: string) => Promise<{ ended: Promise<void> }>;
  /** Keeps connected until the server refuses. */
  follow: (clubId: string) => Promise<void>;
}

export function createStream(rig: Rig, tryOnce: Client): Stream {
  let latestFollower = 0;

  async function listen({ body }: Response): Promise<void> {
    let unfinished = '';
    for await (const text of body?.pipeThrough(new TextDecoderStream()) ?? []) {
      const events = (unfinished + text).split('\n\n');
      unfinished = events.pop() ?? '';
      if (events.some((event) => event.includes(ROLL_CALL))) stream.refreshes += 1;
    }
  }

  function onEnd(): void {
    stream.open -= 1;
  }

  const stream: Stream = {
    open: 0,
    refreshes: 0,
    async connect(id) {
      const response = await tryOnce(api.followClub, { id });
      stream.open += 1;
      stream.refreshes += 1;
      return { ended: listen(response).then(onEnd, onEnd) };
    },
    async follow(clubId) {
      const follower = (latestFollower += 1);
      for (let failures = 0; follower === latestFollower; failures += 1) {
        try {
          const { ended } = await stream.connect(clubId);
          failures = 0;
          await ended;
        } catch (failure) {
          if (!isPassing(failure)) return;
        }
        await backOff(rig, failures);
      }
    },
  };
  return stream;
}
