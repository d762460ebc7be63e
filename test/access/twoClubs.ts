import type { Endpoint } from '@league/contract';
import type { Actor } from '@league/dev/actors/index.ts';
import { inTransaction } from '@league/server/context.ts';
import { lockClub } from '@league/server/features/clubs/queries.ts';
import { grantTime } from '@league/server/features/subscription/commands.ts';
import { startWorld } from '../support/world.ts';
import type { Caller } from './answers.ts';
import { stageScene, type Scene } from './scene.ts';
import { send, toRequest, type Call, type RawReply, type RawRequest } from './send.ts';
import { differences, watchStoredData, type Snapshot } from './storedData.ts';

export interface Outcome extends RawReply {
  /** What the request left stored, and the names of the parts that it changed. */
  stored: Snapshot;
  changed: string[];
}

/** The same scene staged twice on one server. */
export interface TwoClubs {
  ours: Scene;
  theirs: Scene;
  requestBy: (caller: Caller, endpoint: Endpoint, call: Call, scene?: Scene) => RawRequest;
  snapshot: () => Promise<Snapshot>;
  /** Sends a request, notes what it did, and goes back to `before`. */
  attempt: (request: RawRequest, before: Snapshot) => Promise<Outcome>;
  /** Goes back to the two scenes as they were staged. */
  reset: () => Promise<void>;
  close: () => Promise<void>;
}

export async function stageTwoClubs(): Promise<TwoClubs> {
  // With a proxy trusted, the forwarding headers are input too.
  const world = await startWorld({ settings: { TRUSTED_PROXIES: '1' } });
  const [ours, theirs, stranger] = await Promise.all([
    stageScene(world),
    stageScene(world),
    world.person('Sam Stone'),
  ]);
  const data = await watchStoredData(world.server.context());
  const staged = await data.read();

  const castOf = (scene: Scene): Record<Caller, Actor | null> => ({
    ...scene,
    signedOut: null,
    stranger,
    otherAdmin: (scene === ours ? theirs : ours).admin,
    expiredMember: scene.participant,
    expiredAdmin: scene.admin,
  });

  return {
    ours,
    theirs,
    requestBy: (caller, endpoint, call, scene = ours) =>
      toRequest(endpoint, call, castOf(scene)[caller]?.token),
    snapshot: data.read,
    async attempt(request, before) {
      const reply = await send(world.server.port, request);
      const stored = await data.restore(before);
      return { ...reply, stored, changed: differences(before, stored) };
    },
    async reset() {
      await data.restore(staged);
    },
    close: world.close,
  };
}

export async function endTrial({ world, club }: Scene): Promise<void> {
  await inTransaction(world.server.context(), async (ctx) => {
    const endsAt = ctx.now.toISOString();
    await grantTime(ctx, await lockClub(ctx, club.id), { status: 'trialing', endsAt });
  });
}
