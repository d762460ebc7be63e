import { api, nameSide } from '@league/contract';
import {
  addByName,
  addEntries,
  everyPage,
  importList,
  previewList,
  startCompetition,
  play,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const DRAFT = { name: 'Spring', sport: 'squash' } as const;
const UNEVEN = 'Name,Box\nCy,2\nAl,1\nBo,1\nDi,2\nEd,2\nFi,2\nGus,2\nHal,3\nIda,3';

const membersOf = ({ id, admin }) =>
  everyPage<{ id: string; name: string }>((cursor) =>
    admin.call(api.listMembers, { id, query: { cursor } }),
  );
const entrantsOf = async ({ admin }, id) => (await admin.call(api.listEntrants, { id })).items;
const boxesOf = async (club, id) =>
  (await entrantsOf(club, id)).map(({ members, box }) => `${members[0].name}${box}`).join(' ');
const fatesOf = async (club, list) =>
  (await previewList(club, list)).rows.map(({ fate, remark }) => [fate, remark]);

test('a list sent twice at once makes each member and the draft once, and a preview makes nothing', async () => {
  const club = await world.club();
  await previewList(club, UNEVEN);
  expect(await membersOf(club)).toHaveLength(1);

  const [one, two] = await Promise.all([1, 2].map(() => importList(club, UNEVEN, DRAFT)));
  expect([one.added, two.added].sort()).toEqual([0, 9]);
  expect(one.competitionId).toBe(two.competitionId);
  expect(await membersOf(club)).toHaveLength(10);
});

test('a fault in one row, or in the draft, imports nobody', async () => {
  const club = await world.club([], { sports: ['tennis'] });
  await expect(importList(club, `${UNEVEN}\nJo,top`)).rejects.toThrow(/^Row 11: /);
  await expect(importList(club, UNEVEN, DRAFT)).rejects.toThrow(/isn't one of your club's sports/);
  expect(await membersOf(club)).toHaveLength(1);
});

test("a list's boxes survive changes to the draft, up to the fixtures", async () => {
  const club = await world.club();
  const { admin } = club;
  const id = String((await importList(club, UNEVEN, DRAFT)).competitionId);
  expect(await boxesOf(club, id)).toBe('Al1 Bo1 Cy2 Di2 Ed2 Fi2 Gus2 Hal3 Ida3');

  const entrants = await entrantsOf(club, id);
  await admin.call(api.withdrawEntrant, { id: entrants[8].id });
  await expect(admin.call(api.generateFixtures, { id })).rejects.toThrow(/box 3 has 1/);
  await addEntries(club, { id }, [await addByName(club, 'Jo')]);
  await admin.call(api.seedEntrant, { id: entrants[2].id, body: { seed: 2 } });
  const { startDate } = await admin.call(api.generateFixtures, { id });
  expect(await boxesOf(club, id)).toBe('Al1 Cy1 Bo2 Di2 Ed2 Fi2 Gus2 Hal3 Jo3');

  await admin.call(api.editCompetition, {
    id,
    body: { ...DRAFT, type: 'box', format: 'singles', scoring: 'standard', startDate, boxSize: 4 },
  });
  expect(await boxesOf(club, id)).toBe('Al1 Cy1 Bo1 Di2 Ed2 Fi2 Gus3 Hal3 Jo3');
});

test('rungs give a ladder in their order, and someone without one only joins the club', async () => {
  const club = await world.club(['Bo']);
  const list = 'Position,Player\n10,Al\n2,bo\n,Di\n1,Cy';
  expect(await previewList(club, list)).toMatchObject({
    layout: 'ladder',
    rows: [{ place: 3 }, { place: 2 }, { place: null }, { place: 1 }],
    notes: ['The numbering has gaps, so those below move up.'],
  });
  expect(await boxesOf(club, (await importList(club, list, DRAFT)).competitionId)).toBe(
    'Cy1 Bo1 Al1',
  );
});

test('pairs come in as fixed pairs, from one column or from two', async () => {
  const club = await world.club();
  const { added, competitionId } = await importList(club, '1. Al & Bo\n2. Cy / Di', DRAFT);
  expect(added).toBe(4);
  const pairs = (await entrantsOf(club, competitionId)).map(({ members }) => nameSide(members));
  expect(pairs).toEqual(['Al & Bo', 'Cy & Di']);

  const apart = 'Rung,Player 1,Player 2\n1,Al,Bo\n2,Cy,Di';
  expect(await importList(club, apart, DRAFT)).toEqual({ added: 0, competitionId });
  await expect(importList(club, `${apart}\n3,Ed,`)).rejects.toThrow(/^Row 4: .* no partner/);
});

test('a shared rung, an overfull box and one name in two places are faults', async () => {
  const club = await world.club();
  const last = async (list) => (await fatesOf(club, list)).at(-1);
  expect(await last('Name,Rung\nAl,1\nBo,1')).toEqual(['fault', 'Row 2 has this rung too']);
  expect(await last(UNEVEN.replace(/\d/g, '1'))).toEqual([
    'fault',
    'This box has 9 players, and holds 8 at most',
  ]);
  expect(await last('Name,Box\nAl,1\nAL,2')).toEqual([
    'fault',
    expect.stringMatching(/^Row 2 has this name/),
  ]);
  expect(await last('Name,Box\nAl,1\nAL,1')).toEqual(['skip', 'The same as row 2']);
});

test('members are known by email or by name, and namesakes and families stay apart', async () => {
  const club = await world.club(['Zoë Müller', 'Robert Hale']);
  const list = `Name,Email
ZOE MULLER,
Bob Hale,${club.players[1].email}
Sam Lee,sam@example.com
Sam Lee,other.sam@example.com
Tim Lee,sam@example.com`;
  expect((await fatesOf(club, list)).slice(0, 2)).toEqual([
    ['known', 'Here as Zoë Müller'],
    ['known', 'Here as Robert Hale'],
  ]);
  expect((await importList(club, list)).added).toBe(3);
  expect((await importList(club, list)).added).toBe(0);
  expect(await fatesOf(club, 'Name,Box\nSam Lee,1')).toEqual([
    ['fault', expect.stringMatching(/^Several members/)],
  ]);
});

test('a list never lets a removed account back in', async () => {
  const club = await world.club(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  await play(await startCompetition(club, club.players), asha, ben, '11-1 11-1 11-1');
  await club.admin.call(api.removeMember, { id: ben.id });

  expect(await fatesOf(club, 'Ben')).toEqual([['skip', 'Left the club, and can rejoin by invite']]);
  expect((await importList(club, 'Ben')).added).toBe(0);
  await expect(ben.call(api.getHome, { id: club.id })).rejects.toMatchObject({ code: 'notFound' });
});
