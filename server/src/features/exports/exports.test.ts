import { api, EXPORT_FORMATS } from '@league/contract';
import { addByName, importList, play, startCompetition } from '@league/dev/actors/index.ts';
import { smallBox } from '@league/test/support/smallBox.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

const world = await worldForFile();
const SCORE = '11-5 9-11 11-7 11-3';

async function exported({ id, admin }, subject, format) {
  const reply = await admin.call(api.exportClub, { id, query: { subject, format } });
  return Buffer.from(await reply.arrayBuffer());
}
const records = async (club, subject) =>
  Papa.parse(String(await exported(club, subject, 'csv')), { header: true, skipEmptyLines: true })
    .data;

test('results and tables come out with scores that no spreadsheet takes for dates', async () => {
  const { club, competition, asha, ben } = await smallBox(world);
  await play(competition, ben, asha, SCORE);

  expect(await records(club, 'results')).toMatchObject([
    {
      Winner: 'Ben',
      Loser: 'Asha',
      Won: '3–1',
      Score: '11–5, 9–11, 11–7, 11–3',
      Status: 'Confirmed',
    },
  ]);
  expect(await records(club, 'tables')).toMatchObject([
    { Position: '1', Name: 'Ben', Points: '5' },
    { Position: '2', Name: 'Asha', Points: '2' },
  ]);
  const [, result] = await readSheet(await exported(club, 'results', 'xlsx'));
  expect(result).toEqual(expect.arrayContaining([expect.any(Date), 1, 'Ben', '3–1']));
});

test('a CSV file is marked as UTF-8, and holds no formula', async () => {
  const club = await world.club(['=1+1', 'Zoë Müller']);
  expect(String(await exported(club, 'members', 'csv'))).toMatch(
    /^\ufeffName,.*\r\n"'=1\+1",[^]*Zoë Müller/,
  );
});

test.each(EXPORT_FORMATS)(
  'members exported as %s import again, here and elsewhere',
  async (format) => {
    const club = await world.club(['=1+1', '@sam', 'Zoë "Z" Müller', 'Sam Lee', 'Sam Lee']);
    await addByName(club, 'Stan Hollis, Jr', 'stan@example.com');
    const file = await exported(club, 'members', format);
    expect((await importList(club, file)).added).toBe(0);

    const other = await world.club();
    await importList(other, file);
    const listed = async ({ id, admin }) =>
      new Set(
        (await admin.call(api.listMembers, { id })).items.map(
          ({ name, email }) => `${name} ${email}`,
        ),
      );
    expect(await listed(other)).toEqual(await listed(club));
  },
);

test("a person's own data outlasts their removal, and holds no secret and nobody else's", async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara']);
  const [asha, ben, cara] = club.players;
  const competition = await startCompetition(club, club.players);
  await play(competition, asha, ben, SCORE);
  await play(competition, cara, ben, SCORE);
  await world.finishJobs();
  await club.admin.call(api.removeMember, { id: asha.id });

  const file = await (await asha.call(api.exportMyData, {})).text();
  expect(JSON.parse(file)).toMatchObject({
    account: { name: 'Asha', email: asha.email },
    clubs: [
      {
        status: 'removed',
        results: [{ Winner: 'Asha', Won: '3–1' }],
        competitions: [{ Points: 5 }],
        ratings: [{ sport: 'squash', rating: expect.any(Number) }],
      },
    ],
  });
  for (const hidden of [ben.email, 'Cara', 'argon2', 'token']) expect(file).not.toContain(hidden);
});
