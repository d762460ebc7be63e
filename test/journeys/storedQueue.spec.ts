import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { api } from '@league/contract';
import { expect, test } from '../support/journey.ts';
import { smallBox } from '../support/smallBox.ts';

const KEPT = join(import.meta.dirname, '../stored/phones');

/** Runs in the page. It names the stores itself, so that renaming them in the app fails here. */
function putOnPhone({ storage, uploadId, bytes }) {
  for (const [key, value] of Object.entries(storage))
    localStorage.setItem(key, JSON.stringify(value));
  const opening = indexedDB.open('queued-photos');
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore('files').put(Uint8Array.from(bytes), uploadId);
  return new Promise((resolve) => (opening.onsuccess = () => resolve()));
}

for (const version of readdirSync(KEPT)) {
  test(`a result and a photo that version ${version} queued are sent by this one @offline`, async ({
    world,
    phoneOf,
  }) => {
    const { club, competition, match } = await smallBox(world);
    const player = club.players.find(({ id }) => id === match.sideA[0].id);
    const ids = {
      $userId: player.userId,
      $clubId: club.id,
      $competitionId: competition.id,
      $matchId: match.id,
      $sideAId: player.id,
      $sideBId: match.sideB[0].id,
    };
    const read = (name) => readFileSync(join(KEPT, version, name));
    const storage = JSON.parse(String(read('storage.json')).replace(/\$\w+/g, (name) => ids[name]));
    const [{ entry }, { uploadId }] = Object.values(storage);

    // The storage is filled from a page of the same origin, before the app first starts.
    const phone = await phoneOf(player, { path: '/health' });
    await phone.page.evaluate(putOnPhone, { storage, uploadId, bytes: [...read('photo.jpg')] });
    await phone.page.goto(`/match?id=${match.id}`);

    await expect(phone.text('Awaiting approval')).toBeVisible();
    const stored = await player.call(api.getMatch, { id: match.id });
    expect(stored.match.result).toMatchObject(entry);
  });
}
