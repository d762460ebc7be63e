import { api, nameSide } from '@league/contract';
import { enterPoints, putOnWall, startNight } from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';
import { setSignal, waitUntilSaved } from '../support/signal.ts';

const MEMBERS = ['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gil', 'Hal', 'Ivy', 'Jo', 'Kit', 'Lou'];

const namesOf = (people) => people.map(({ name }) => name);
const sidesOf = ({ matches }) => matches.flatMap(({ sideA, sideB }) => [sideA, sideB]);

/** Two taps: on a side, then on its points. */
async function score(phone, side, points, action = 'Enter score') {
  await phone.tap(new RegExp(`^${nameSide(side)} · .*${action}$`));
  await phone.tap(`${points}–${24 - points}`);
  await expect(phone.find('button', new RegExp(`^${nameSide(side)} · ${points}`))).toBeVisible();
}

async function tick(phone, name) {
  await phone.fill('Find a member or name a guest', name);
  await phone.tap(name, 'checkbox');
}

test('14 players on 3 courts, one late and one leaving early, end with a podium @club-night', async ({
  world,
  phoneOf,
}) => {
  test.slow();
  const club = await world.club([...MEMBERS, 'Late Lee']);
  const host = await phoneOf(club.admin, { permissions: ['clipboard-read', 'clipboard-write'] });
  await host.tap('Competitions', 'tab');
  await host.tap(/^Start a club night/);
  await host.tap('Courts: more');
  for (const name of MEMBERS) await host.tap(name, 'checkbox');
  await host.fill('Find a member or name a guest', 'Gus');
  await host.tap('Add Gus as a guest');
  await expect(host.text('13 players · 3 courts · 1 resting')).toBeVisible();
  await host.tap('Start round 1');

  const rounds = [];
  async function playRound(number) {
    await expect(host.find('heading', `Round ${number}`)).toBeVisible();
    const [{ round }] = (await club.admin.call(api.getHome, { id: club.id })).nights;
    await expect(host.text(`Resting: ${namesOf(round.resting).join(', ')}`)).toBeVisible();
    // Di's side always takes 20, and every other match is drawn.
    for (const { sideA, sideB } of round.matches) {
      const withDi = [sideA, sideB].find((side) => namesOf(side).includes('Di'));
      await score(host, withDi ?? sideA, withDi ? 20 : 12);
    }
    rounds.push(round);
  }
  async function comesOrGoes(name, turnout) {
    await host.tap("Who's here");
    await tick(host, name);
    await expect(host.text(turnout)).toBeVisible();
    await host.tap('Done');
    await host.tap('Next round');
  }

  await playRound(1);
  await comesOrGoes('Late Lee', '14 players · 3 courts · 2 resting');
  const lee = await phoneOf(club.players[12]);
  await expect(lee.find('group', /^Court \d/)).toContainText('Late Lee (you)');
  await lee.tap(/^Club Night, Round 2/);
  await playRound(2);
  await comesOrGoes('Al', '13 players · 3 courts · 1 resting');
  await expect(lee.find('heading', 'Round 3')).toBeVisible();
  await lee.tap('Standings', 'tab');
  const [night] = (await club.admin.call(api.getHome, { id: club.id })).nights;
  const wall = await phoneOf(null, { path: (await putOnWall(club, night)).path });
  await playRound(3);
  await expect(wall.find('table', 'Round 3')).toContainText('12–12');
  await expect(wall.find('row', '1 Di 3 3 20.0')).toBeVisible();
  await expect(lee.find('listitem', /^1st, Di, 20.0 points a match. 60 pts/)).toBeVisible();
  await expect(lee.find('listitem', /, Al, .* Left · .* of 2$/)).toBeVisible();

  expect(namesOf(sidesOf(rounds[2]).flat())).not.toContain('Al');
  expect(new Set(rounds.flatMap(({ resting }) => namesOf(resting))).size).toBe(4);
  expect(new Set(rounds.flatMap(sidesOf).map((side) => namesOf(side).sort().join())).size).toBe(18);
  await host.tap('Earlier round');
  await host.tap('Earlier round');
  for (const side of sidesOf(rounds[0]))
    await expect(host.find('button', new RegExp(`^${nameSide(side)} · \\d`))).toBeVisible();

  await host.tap('Manage');
  await host.tap('Finish and show the podium');
  await expect(lee.find('list', 'Podium')).toContainText('Di1st');
  await host.tap('Share the podium');
  await expect(host.text('Copied, ready to paste')).toBeVisible();
  expect(await host.page.evaluate('navigator.clipboard.readText()')).toContain('1st Di, 20.0');
});

test('a player enters a draw from Home with no signal, and the host corrects it @club-night @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('net::ERR_');
  const club = await world.club(['Al', 'Bo']);
  const singles = { format: 'singles', pairing: 'mexicano', sport: 'squash' } as const;
  const night = await startNight(club, club.players, { ...singles, guests: ['Cy', 'Di'] });
  const [first, second] = night.round.matches;
  const al = await phoneOf(club.players[0]);
  await waitUntilSaved(al, '/home');
  await setSignal(al, 'off');
  await score(al, first.sideA, 12);
  await expect(al.find('group', 'Court 1')).toContainText('Pending upload');
  await setSignal(al, 'on');
  await al.tap('Profile', 'tab');
  await expect(al.find('listitem', 'Drawn 1')).toBeVisible();
  await expect(al.find('listitem', 'Lost 0')).toBeVisible();

  const host = await phoneOf(club.admin);
  await host.tap(/^Club Night, Round 1/);
  await host.tap('History', 'tab');
  await host.tap('Al v Bo · they drew 12–12');
  await host.tap('Edit result');
  await host.tap('10–14');
  await expect(al.find('button', 'Al v Bo · you lost 14–10')).toBeVisible();
  await host.tap('Back');
  await host.tap('Courts', 'tab');
  await score(host, first.sideA, 15, 'Change score');

  await enterPoints(club.admin, second, 2);
  await expect(host.find('button', /^Di · 22/)).toBeVisible();
  await host.tap('Next round');
  await al.tap('Home', 'tab');
  await expect(al.find('group', 'Court 1')).toContainText('Di');
});
