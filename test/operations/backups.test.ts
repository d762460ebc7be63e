import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@league/contract';
import { addMatchPhoto, admit, approvePhoto, clientFor } from '@league/dev/actors/index.ts';
import { play, signIn, signUp, startCompetition } from '@league/dev/actors/index.ts';
import { createMovableClock } from '@league/dev/standIns/movableClock.ts';
import { expect, onTestFinished, test } from 'vitest';
import { smallBox } from '../support/smallBox.ts';
import { startWorld } from '../support/world.ts';
import { followManual } from './manual.ts';
import { surveyClub } from './surveyClub.ts';

const KEPT = join(import.meta.dirname, '../stored/backups');

async function restore(folder, ports) {
  const beforeStart = (settings) => followManual('Restore', folder, settings);
  const world = await startWorld({ beforeStart, ports });
  onTestFinished(world.close);
  return world;
}

test("the manual's commands restore a club into a new database, with its photos and sessions", async () => {
  const folder = await mkdtemp(join(tmpdir(), 'league-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const original = await startWorld();
  onTestFinished(original.close);
  const { club, admin, asha, ben, competition } = await smallBox(original);
  const match = await play(competition, asha, ben, '11-5 11-6 11-7');
  const photo = await approvePhoto(club, await addMatchPhoto(match, asha));
  await followManual('Back up', folder, original.server.context().settings);

  const call = clientFor(await restore(folder), admin.token);
  const restored = await surveyClub({ ...admin, call }, club.id);
  expect(restored).toEqual(await surveyClub(admin, club.id));
  expect(restored.photos).toHaveProperty(photo.id);
  expect(restored.competitions[competition.id].results).toHaveProperty(match.id);
});

test.each(await readdir(KEPT))(
  'a backup from version %s opens whole, and play goes on',
  async (version) => {
    const folder = join(KEPT, version);
    const kept = JSON.parse(await readFile(join(folder, 'contents.json'), 'utf8'));
    const clock = createMovableClock();
    clock.set(new Date(kept.madeAt));
    const world = await restore(folder, { clock });

    const admin = await signIn(world, kept.adminEmail);
    expect(await surveyClub(admin, kept.clubId)).toMatchObject(kept.club);

    const { code } = await admin.call(api.createInvite, { id: kept.clubId, body: {} });
    const club = { id: kept.clubId, admin, inviteCode: code };
    const sam = await admit(club, await signUp(world, 'Sam'));
    const jo = await admit(club, await world.person('Jo'));
    const match = await play(await startCompetition(club, [sam, jo]), sam, jo, '11-5 11-6 11-7');
    expect(match.status).toBe('confirmed');
  },
);
