import { Refusal, type Role } from '@league/contract';
import type { Compilable, CompiledQuery, RawBuilder } from 'kysely';
import type { ClubContext, Context } from '../context.ts';
import type { Db } from './connect.ts';
import { fill, Slot, type Given } from './slot.ts';

/** As much of a `Context` as a query is built from. */
export interface Scope {
  db: Db;
  now: Given<Date>;
}

/** As much of a `ClubContext` as a query is built from. Only the role can change its text. */
export interface ClubScope extends Scope {
  club: { id: Given<string>; timeZone: Given<string> };
  member: { id: Given<string>; role: Role };
}

export type Slots<Args extends unknown[]> = { [At in keyof Args]: Slot<Args[At]> };

type Build<S, Args extends unknown[], Row> = (
  scope: S,
  ...args: Slots<Args>
) => Compilable<Row> | RawBuilder<Row>;

const MOST_ARGUMENTS = 10;
const ARGUMENTS = Array.from(
  { length: MOST_ARGUMENTS },
  (_, at) => new Slot(({ args }) => args[at]),
);
const NOW = new Slot(({ ctx }) => ctx.now);
const VIEWER_ID = new Slot(({ ctx }) => ctx.member.id);
const CLUB = {
  id: new Slot(({ ctx }) => ctx.club.id),
  timeZone: new Slot(({ ctx }) => ctx.club.timeZone),
};

/**
 * A query whose SQL is written once, since that costs as much as running it. `build` is given
 * slots and never a request's values, so nothing of one request can stay for the next.
 */
export function prepare<Args extends unknown[], Row>(
  build: Build<Scope, Args, Row>,
): (ctx: Context, ...args: Args) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (ctx, ...args) => {
    const { db } = ctx;
    query ??= build({ db, now: NOW }, ...(ARGUMENTS as Slots<Args>)).compile(db);
    // Only `prepareInClub` hands out the slots that read a club, and it takes a `ClubContext`.
    const run = { ctx: ctx as ClubContext, args };
    const parameters = query.parameters.map((parameter) => fill(parameter, run));
    const { rows } = await (db.isTransaction
      ? db.executeQuery({ ...query, parameters })
      : ctx.pipeline(query.sql, parameters));
    return rows as Row[];
  };
}

/** Like `prepare`, with slots for the club and the viewer. It is written once for each role. */
export function prepareInClub<Args extends unknown[], Row>(
  build: Build<ClubScope, Args, Row>,
): (ctx: ClubContext, ...args: Args) => Promise<Row[]> {
  const prepareFor = (role: Role) =>
    prepare<Args, Row>((scope, ...args) =>
      build({ ...scope, club: CLUB, member: { id: VIEWER_ID, role } }, ...args),
    );
  const byRole = { admin: prepareFor('admin'), member: prepareFor('member') };
  return (ctx, ...args) => byRole[ctx.member.role](ctx, ...args);
}

/** The row that was asked for by its id. */
export function found<Row>([row]: Row[]): Row {
  if (!row) throw Refusal.notFound();
  return row;
}
