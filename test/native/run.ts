// Runs Jest, under the iOS and Android presets, beside a real server. Takes Jest's arguments.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { fixturesOf, PASSWORD, startCompetition } from '@league/dev/actors/index.ts';
import { startWorld } from '../support/world.ts';

const JEST = fileURLToPath(import.meta.resolve('jest/bin/jest'));
const world = await startWorld();

/** A club in which Asha has a squash match to play against Ben. */
async function stageClub(): Promise<object> {
  const club = await world.club(['Asha', 'Ben']);
  const [match] = await fixturesOf(club.admin, await startCompetition(club, club.players));
  return { ...club, password: PASSWORD, matchId: match?.id };
}

try {
  const jest = spawn(process.execPath, [JEST, ...process.argv.slice(2)], {
    cwd: new URL('..', import.meta.url),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: world.url,
      // Expo's fetch is native code. This leaves Node's in its place.
      EXPO_PUBLIC_USE_RN_FETCH: '1',
      CLUBS: JSON.stringify({ ios: await stageClub(), android: await stageClub() }),
    },
  });
  await once(jest, 'exit');
  process.exitCode = jest.exitCode ?? 1;
} finally {
  await world.close();
}
