import { later } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inTransaction } from '../context.ts';
import { prepare, prepareInClub } from './prepare.ts';
import { derive } from './slot.ts';

const world = await worldForFile();

test('a prepared query is written once for each role, and keeps nothing of an earlier run', async () => {
  let timesWritten = 0;
  const echo = prepareInClub(({ club, member, now }, word) => {
    timesWritten += 1;
    return sql`select ${club.id}::text as club_id, ${member.id}::text as member_id,
      ${member.role}::text as role, ${derive(later, now, 1000)}::timestamptz as soon, ${word}::text as word`;
  });

  for (const [turn, role] of ['admin', 'member', 'admin', 'member'].entries()) {
    const [clubId, memberId, word] = ['club', 'member', "it's"].map((name) => `${name} ${turn}`);
    const now = new Date(2027, 0, turn);
    const ctx = {
      ...world.server.context(),
      now,
      club: { id: clubId },
      member: { id: memberId, role },
    };
    expect(await echo(ctx, word)).toEqual([
      { clubId, memberId, role, soon: later(now, 1000), word },
    ]);
  }
  expect(timesWritten).toBe(2);
});

test("a prepared query runs in its caller's transaction, and not in the one that first used it", async () => {
  const readMark = prepare(
    () => sql`select nullif(current_setting('test.mark', true), '') as mark`,
  );
  const within = (mark) =>
    inTransaction(world.server.context(), async (ctx) => {
      await sql`select set_config('test.mark', ${mark}, true)`.execute(ctx.db);
      return readMark(ctx);
    });

  expect(await within('first')).toEqual([{ mark: 'first' }]);
  expect(await within('second')).toEqual([{ mark: 'second' }]);
  expect(await readMark(world.server.context())).toEqual([{ mark: null }]);
});
