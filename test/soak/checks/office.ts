import { isDeepStrictEqual } from 'node:util';
import { api, type ExportSubject } from '@league/contract';
import type { Club } from '../club/club.ts';
import { LISTS } from '../club/lists.ts';
import { byId, within, type Stored } from '../club/stored.ts';
import type { Findings, LaterFindings } from './check.ts';

/** A list's people, draft and entrants are all there once, however often it was sent, or none is. */
export function* importsAreWhole({ ledger }: Club, stored: Stored): Findings {
  const imported = ledger.acknowledged(api.importMembers).map(({ input }) => input.query?.name);
  for (const list of LISTS) {
    const drafts = stored.competitions.filter(({ name }) => name === list.name);
    const placed = drafts.flatMap((draft) => within(draft, stored.entrants));
    const copies = [
      drafts.length,
      placed.length / list.people.length,
      ...list.people.map(
        (person) => stored.memberships.filter(({ name }) => name === person).length,
      ),
    ];
    const isThere = copies.some((count) => count > 0);
    if (copies.some((count) => count > 1)) yield ['doubled', `list ${list.name} came in twice`];
    else if (isThere && list.isFaulty) yield ['wrong', `list ${list.name} came in with a fault`];
    else if ((isThere || imported.includes(list.name)) && copies.some((count) => count < 1))
      yield ['lost', `list ${list.name} is not all there`];
  }
}

/** The points table in force is one that no acknowledged change came after. */
export function* pointsTablesAreAsSet({ ledger }: Club, { competitions }: Stored): Findings {
  for (const [id, edits] of Map.groupBy(
    ledger.sent(api.editCompetition),
    ({ input }) => input.id,
  )) {
    const { name, pointsTable } = byId(competitions, id);
    const last = edits.findLast(({ reply }) => reply);
    if (!last) continue;
    const rivals = edits.filter(({ answeredAt = last.sentAt }) => answeredAt >= last.sentAt);
    if (!rivals.some(({ input }) => isDeepStrictEqual(input.body.pointsTable, pointsTable)))
      yield ['lost', `${name} doesn't have the points table that it was last given`];
  }
}

export async function* exportsHoldEverything({ id, admin }: Club, stored: Stored): LaterFindings {
  const nameOf = (row: { competitionId: string }): string =>
    byId(stored.competitions, row.competitionId).name;
  const started = stored.competitions.filter(({ status }) => status !== 'draft');
  // Counted from either end, since the cells between may hold commas.
  const sheets: [subject: ExportSubject, columns: number[], rows: unknown[][]][] = [
    [
      'members',
      [0, 2],
      stored.memberships.filter(({ status }) => status === 'active').map((m) => [m.name, m.role]),
    ],
    [
      'results',
      [1, -1],
      stored.matches.filter(({ result }) => result).map((match) => [nameOf(match), match.status]),
    ],
    [
      'tables',
      [0, 4, -3],
      started
        .flatMap((each) => within(each, stored.entrants))
        .map((e) => [nameOf(e), e.rank, e.points]),
    ],
  ];
  for (const [subject, columns, rows] of sheets) {
    const file = await admin.call(api.exportClub, { id, query: { subject, format: 'csv' } });
    const lines = (await file.text()).trim().split('\r\n').slice(1);
    const exported = lines.map((line) => columns.map((column) => line.split(',').at(column)));
    if (!isDeepStrictEqual(inPlainOrder(exported), inPlainOrder(rows)))
      yield ['wrong', `the export of ${subject} differs from what is stored`];
  }
}

function inPlainOrder(rows: unknown[][]): string[] {
  return rows.map((row) => row.join().toLowerCase().replaceAll(' ', '')).sort();
}
