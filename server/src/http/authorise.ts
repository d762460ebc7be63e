import { CLUB_INACTIVE, isSubscribed, Refusal, type Club, type Endpoint } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext, Context, UserContext, Viewer } from '../context.ts';
import { prepare } from '../db/prepare.ts';
import { remembered } from '../db/remembered.ts';
import type { Slot } from '../db/slot.ts';
import { hashSecret } from '../features/accounts/secrets.ts';
import { presentClub } from '../features/clubs/present.ts';

type Session = Pick<UserContext, 'userId' | 'sessionId'>;

/** Holds a request to its endpoint's `access`, in one query. */
export async function authorise(
  ctx: Context,
  endpoint: Endpoint,
  authorization: string,
  resourceId: string | undefined,
): Promise<Context | UserContext | ClubContext> {
  if (endpoint.access === 'public') return ctx;
  const tokenHash = hashSecret(authorization.replace(/^Bearer /i, ''));
  if (endpoint.access === 'user') return { ...ctx, ...(await findSession(ctx, tokenHash)) };

  const [, resourceTable = ''] = endpoint.path.split('/');
  const [found] = await selectMemberBy(resourceTable)(ctx, tokenHash, resourceId);
  if (!found) throw signedOut();
  const { userId, sessionId, member, ...stored } = found;
  if (!member) throw Refusal.notFound();
  if (endpoint.access === 'admin' && member.role !== 'admin') throw adminsOnly();
  const club = presentClub(stored, ctx.now);
  if (endpoint.method !== 'GET' && !endpoint.whileInactive && !isSubscribed(club)) {
    throw new Refusal('clubInactive', CLUB_INACTIVE);
  }
  return { ...ctx, userId, sessionId, member, club };
}

const selectSession = prepare(({ db, now }, tokenHash: Slot<string>) =>
  db
    .selectFrom('sessions')
    .select(['id as sessionId', 'userId'])
    .where('tokenHash', '=', tokenHash)
    .where(sql<boolean>`expires_at > ${now}`),
);

async function findSession(ctx: Context, tokenHash: string): Promise<Session> {
  const [session] = await selectSession(ctx, tokenHash);
  if (!session) throw signedOut();
  return session;
}

type MemberRow = Session & Club & { member: Viewer | null };

const selectMemberBy = remembered((table: string) =>
  prepare(({ now }, tokenHash: Slot<string>, id: Slot<string | undefined>) => {
    const clubId =
      table === 'clubs' ? id : sql`(select club_id from ${sql.table(table)} where id = ${id})`;
    return sql<MemberRow>`
      select s.id as session_id, s.user_id,
        case when m.id is not null then json_build_object('id', m.id, 'name', m.name, 'role', m.role) end as member,
        c.id, c.name, to_json(c.sports) as sports, c.time_zone, c.subscription_status, c.subscription_until
      from sessions s
      left join memberships m on m.user_id = s.user_id and m.club_id = ${clubId} and m.status = 'active'
      left join clubs c on c.id = m.club_id
      where s.token_hash = ${tokenHash} and s.expires_at > ${now}
    `;
  }),
);

export function adminsOnly(): Refusal {
  return new Refusal('forbidden', 'Only a club admin can do that');
}

function signedOut(): Refusal {
  return new Refusal('signedOut', 'Sign in to continue');
}
