import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';
import { isOutage } from './outage.ts';

const world = await worldForFile();
const run = (text, ...values) =>
  world.server
    .context()
    .pipeline(text, values)
    .then(({ rows }) => rows[0]);

test('statements asked for together share a connection', async () => {
  const [one, other] = await Promise.all([1, 2].map(() => run('select pg_backend_pid()')));
  expect(one).toEqual(other);
});

test('each statement gets its own answer, whichever of its neighbours fail', async () => {
  const divisors = Array.from({ length: 200 }, (_, at) => (at % 3 === 0 ? 0 : at));
  const answers = await Promise.all(
    divisors.map((by) =>
      run('select 1000000 / $1::integer as share', by).catch(({ message }) => message),
    ),
  );
  expect(answers).toEqual(
    divisors.map((by) => (by ? { share: Math.floor(1_000_000 / by) } : 'division by zero')),
  );
});

test('a lost connection fails what was waiting on it, and the next statement gets another', async () => {
  const lost = [run('select pg_terminate_backend(pg_backend_pid())'), run('select 1')];
  expect(await Promise.all(lost.map((one) => one.catch(isOutage)))).toEqual([true, true]);
  expect(await run('select 1 as is_back')).toEqual({ isBack: 1 });
});
