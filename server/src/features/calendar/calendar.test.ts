import { api } from '@league/contract';
import { arrange, play } from '@league/dev/actors/index.ts';
import { smallBox } from '@league/test/support/smallBox.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();

async function arranged(name = 'Winter Boxes') {
  world.clock.set(new Date('2027-06-01T12:00:00Z'));
  const box = await smallBox(world, { name, startDate: '2027-06-01' });
  await arrange(box.asha, box.ben, box.match, '2027-06-02 19:30');
  return { ...box, ...(await box.asha.call(api.createCalendarLink, {})) };
}

const linesAt = async (url) => (await (await fetch(url)).text()).split('\r\n');

test('a rearranged match is the same event with a higher sequence, and a cancelled one goes', async () => {
  const { asha, ben, match, url } = await arranged('Boxes; A, B');
  expect((await fetch(url)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(await linesAt(url)).toEqual(
    expect.arrayContaining([
      `UID:${match.id}`,
      'SEQUENCE:1',
      'DTSTART:20270602T183000Z',
      expect.stringMatching(/^SUMMARY:Squash: (Asha v Ben|Ben v Asha)$/),
      String.raw`DESCRIPTION:Boxes\; A\, B`,
    ]),
  );

  await ben.call(api.cancelTime, { id: match.id });
  expect(await linesAt(url)).not.toContain('BEGIN:VEVENT');
  await arrange(ben, asha, match, '2027-06-03 08:00');
  expect(await linesAt(url)).toEqual(
    expect.arrayContaining([`UID:${match.id}`, 'SEQUENCE:2', 'DTSTART:20270603T070000Z']),
  );
});

test("a feed holds nobody else's matches, and nothing from a club that you have left", async () => {
  const { club, admin, competition, asha, ben, url } = await arranged();
  const adminsFeed = await admin.call(api.createCalendarLink, {});
  expect(await linesAt(adminsFeed.url)).not.toContain('BEGIN:VEVENT');

  world.clock.set(new Date('2027-06-02T20:00:00Z'));
  await play(competition, asha, ben, '11-1 11-1 11-1');
  expect(await linesAt(url)).toContain('BEGIN:VEVENT');
  await asha.call(api.leaveClub, { id: club.id, body: {} });
  expect(await linesAt(url)).not.toContain('BEGIN:VEVENT');
});

test('a link stays the same until it is revoked, and then never works again', async () => {
  const { asha, url } = await arranged();
  expect(await asha.call(api.createCalendarLink, {})).toEqual({ url });
  await asha.call(api.revokeCalendarLink, {});
  const next = await asha.call(api.createCalendarLink, {});
  expect((await fetch(url)).status).toBe(404);
  expect((await fetch(next.url)).status).toBe(200);
});
