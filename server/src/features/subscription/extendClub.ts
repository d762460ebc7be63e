import { ID_PATTERN, lastDayOf } from '@league/contract';
import { dayIn, isDay } from '@league/rules';
import { Temporal } from 'temporal-polyfill';
import { inTransaction, type Context } from '../../context.ts';
import { StartupFault } from '../../startupFault.ts';
import { lockClub } from '../clubs/queries.ts';
import { grantTime } from './commands.ts';
import { findGrant, findPayment } from './queries.ts';

const USAGE = 'Usage: npm run extend-club -- "<club name or id>" <last day, as YYYY-MM-DD>';

/** The operator's command. It keeps a club active to the end of a day, and says what it did. */
export async function extendClub(ctx: Context, args: readonly string[]): Promise<string> {
  const [nameOrId = '', lastDay = ''] = args;
  if (args.length !== 2 || !isDay(lastDay)) throw new StartupFault(USAGE);
  const clubId = await findClubId(ctx, nameOrId);

  return inTransaction(ctx, async (atomic) => {
    const club = await lockClub(atomic, clubId);
    const { name, timeZone } = club;
    if (lastDay < dayIn(timeZone, ctx.now)) throw new StartupFault(`${lastDay} has passed.`);
    const grant = await findGrant(atomic, clubId);
    const given = grant && lastDayOf(grant.endsAt, timeZone);
    if (given && lastDay < given) throw new StartupFault(`${name} already has until ${given}.`);

    const midnight = Temporal.PlainDate.from(lastDay).add({ days: 1 }).toZonedDateTime(timeZone);
    const endsAt = new Date(midnight.epochMilliseconds).toISOString();
    await grantTime(atomic, club, { status: 'active', endsAt });
    const done = `${name} is active until at least the end of ${lastDay}.`;
    return (await findPayment(atomic, clubId)) ? `${done} Its card payments are unchanged.` : done;
  });
}

async function findClubId({ db }: Context, nameOrId: string): Promise<string> {
  const clubs = await db
    .selectFrom('clubs')
    .leftJoin('users as owner', 'owner.id', 'clubs.ownerId')
    .select(['clubs.id', 'owner.email'])
    .where(ID_PATTERN.test(nameOrId) ? 'clubs.id' : 'clubs.name', '=', nameOrId)
    .execute();
  const [club, another] = clubs;
  if (!club) throw new StartupFault(`No club has the name or id "${nameOrId}".`);
  if (!another) return club.id;
  const choices = clubs.map(({ id, email }) => `  ${id}  ${email ?? ''}`);
  throw new StartupFault(['Several clubs have that name. Give one id:', ...choices].join('\n'));
}
