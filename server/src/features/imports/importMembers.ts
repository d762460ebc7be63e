import { randomUUID } from 'node:crypto';
import { Refusal } from '@league/contract';
import type { api, ImportedDraft, Reply } from '@league/contract';
import { sql } from 'kysely';
import { inTransaction, type ClubContext } from '../../context.ts';
import { recordSet } from '../../db/expressions.ts';
import { publishChange } from '../live/signals.ts';
import { lockAsAdmin } from '../members/lastAdmin.ts';
import { draftFromList } from './draftFromList.ts';
import { planImport, receiveList } from './planImport.ts';
import { isImported, type Listed } from './readRow.ts';

export async function importMembers(
  outer: ClubContext,
  file: Buffer,
  { name, sport, endDate }: Partial<ImportedDraft>,
): Promise<Reply<typeof api.importMembers>> {
  const draft = name && sport ? { name, sport, endDate } : null;
  if (!draft && (name ?? sport) !== undefined)
    throw Refusal.ofField(name ? 'sport' : 'name', 'A draft needs a name and a sport');
  const { rows } = await receiveList(outer, file);

  return inTransaction(outer, async (ctx) => {
    await lockAsAdmin(ctx);
    const layout = await planImport(ctx, rows);
    const faulty = rows.find(({ fate }) => fate === 'fault');
    if (faulty) throw Refusal.ofField('file', `Row ${faulty.line}: ${faulty.remark ?? ''}`);

    const added = rows.filter(({ fate }) => fate === 'add');
    for (const row of added) row.memberId ??= randomUUID();
    await storeMembers(ctx, rows.filter(isImported));
    await publishChange(ctx, ctx.club.id, { topic: 'members' });
    return {
      added: added.length,
      competitionId: draft && (await draftFromList(ctx, draft, layout)),
    };
  });
}

/** A list changes nothing of someone with an account, and nobody's name. Rows lock in id order. */
async function storeMembers({ db, club, now }: ClubContext, rows: Listed[]): Promise<void> {
  await sql`
    insert into memberships as m (id, club_id, name, listed_name, listed_email, status, joined_at)
    select "memberId", ${club.id}, name, name, email, 'active', ${now}
    from ${recordSet(rows)} as listed ("memberId" uuid, name text, email text)
    where "memberId" is not null
    order by "memberId"
    on conflict (id) do update
      set status = 'active', listed_email = coalesce(excluded.listed_email, m.listed_email)
      where m.user_id is null and not m.account_deleted
  `.execute(db);
}
