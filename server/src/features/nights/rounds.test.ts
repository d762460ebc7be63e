import { api, nameSide } from '@league/contract';
import { drawNextRound, enterPoints, nightOf } from '@league/dev/actors/index.ts';
import { startCompetition, startNight } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, expect, test } from 'vitest';

const world = await worldForFile();

let club, admin;
beforeEach(async () => {
  club = await world.club(['Al']);
  ({ admin } = club);
});

const guestsOf = (count) => Array.from({ length: count }, (_, at) => `Guest ${at + 1}`);
const nightWith = (count, more = {}) => startNight(club, [], { guests: guestsOf(count), ...more });
const reread = ({ id }) => admin.call(api.getNight, { id });
const namesOf = (people) => people.map(({ name }) => name);
const onCourt = ({ round }) => round.matches.flatMap((m) => namesOf([...m.sideA, ...m.sideB]));
const arrive = ({ id }, name) =>
  admin.call(api.addArrivals, { id, body: { memberIds: [], guests: [name] } });
const leave = ({ table }, name) =>
  admin.call(api.withdrawEntrant, { id: table.find((row) => nameSide(row.members) === name).id });
const redraw = ({ id }, round) => admin.call(api.redrawRound, { id, body: { round } });

test('starting a night, or drawing a round, takes effect once however often it is sent', async () => {
  const request = { id: club.id, body: nightOf([], { guests: guestsOf(9) }) };
  const [night, again] = await Promise.all([1, 2].map(() => admin.call(api.startNight, request)));
  expect(again).toEqual(night);
  await Promise.all([drawNextRound(club, night), drawNextRound(club, night)]);
  expect((await reread(night)).round.number).toBe(2);
  const skipping = admin.call(api.drawRound, { id: night.id, body: { round: 4 } });
  await expect(skipping).rejects.toThrow('Draw round 3 first');
});

test('too few or too many start nothing, and leave no guests behind', async () => {
  await expect(nightWith(3)).rejects.toThrow('at least 4 players');
  await expect(startNight(club, [admin], { guests: guestsOf(64) })).rejects.toThrow('up to 64');
  expect((await admin.call(api.listNightPlayers, { id: club.id })).items).toHaveLength(2);
  expect((await nightWith(3, { format: 'singles' })).round.resting).toHaveLength(1);
});

test("coming and going leave a round as it was, and a leaver's last score still counts", async () => {
  const night = await nightWith(9);
  await leave(night, 'Guest 1');
  await arrive(night, 'Late');
  expect((await reread(night)).round).toEqual(night.round);
  for (const match of night.round.matches) await enterPoints(admin, match, 12);
  await expect(redraw(night, 1)).rejects.toThrow('has a score');

  const second = await drawNextRound(club, night);
  expect(onCourt(second)).toEqual(expect.arrayContaining(['Late', 'Guest 9']));
  expect([...onCourt(second), ...namesOf(second.round.resting)]).not.toContain('Guest 1');
  expect(second.table[0]).toMatchObject({ withdrawn: true, points: 12 });
  await expect(redraw(night, 1)).rejects.toThrow('Only the latest round');
});

test('a round with no score is drawn again, once, for whoever is now here', async () => {
  const night = await nightWith(7);
  expect(night.canRedraw).toBe(false);
  await arrive(night, 'Late');
  expect((await reread(night)).canRedraw).toBe(true);
  await redraw(night, 1);
  const redrawn = await reread(night);
  expect(redrawn).toMatchObject({ canRedraw: false, round: { number: 1, resting: [] } });
  expect(onCourt(redrawn)).toHaveLength(8);
  await redraw(night, 1);
  expect(await reread(night)).toEqual(redrawn);
});

test('a mexicano puts the top of the table on the first court', async () => {
  const night = await nightWith(8, { pairing: 'mexicano' });
  await enterPoints(admin, night.round.matches[0], 10);
  await enterPoints(admin, night.round.matches[1], 20);
  const second = await drawNextRound(club, night);
  const ranked = second.table.map(({ members }) => nameSide(members));
  expect(onCourt(second)).toEqual([0, 3, 1, 2, 4, 7, 5, 6].map((place) => ranked[place]));
});

test('guests are offered again, and are in no list of members and no league', async () => {
  await nightWith(4, { courts: 5 });
  const ofClub = { id: club.id };
  const { settings, players } = await admin.call(api.getLastNight, ofClub);
  expect([settings.courts, namesOf(players)]).toEqual([5, guestsOf(4)]);

  await startNight(club, players.slice(1), { guests: ['guest 1', 'GUEST 1', 'Guest 2'] });
  const offered = await admin.call(api.listNightPlayers, { ...ofClub, query: { search: 'gue' } });
  expect(offered.items).toEqual(players);
  expect((await admin.call(api.listMembers, ofClub)).items).toHaveLength(2);
  await expect(startCompetition(club, players)).rejects.toThrow('Only current members');

  await admin.call(api.removeMember, { id: players[0].id });
  expect((await admin.call(api.getLastNight, ofClub)).players).toEqual(players.slice(1));
});

test("a night takes none of a league's commands, nor a league a night's", async () => {
  const { id } = await nightWith(4);
  const league = await startCompetition(club, [admin, ...club.players]);
  const { name, type, sport, format, scoring, startDate } = league;
  const body = { name, type, sport, format, scoring, startDate };
  await expect(admin.call(api.editCompetition, { id, body })).rejects.toThrow('club night');
  await expect(admin.call(api.drawCycle, { id, body: { cycle: 2 } })).rejects.toThrow('club night');
  await expect(arrive(league, 'Gus')).rejects.toMatchObject({ code: 'notFound' });
  await expect(reread(league)).rejects.toMatchObject({ code: 'notFound' });
});
