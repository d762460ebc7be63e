import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from './connect.ts';

const world = await worldForFile();

test("days and times are read as ISO text, whatever PostgreSQL's own zone and style", async () => {
  const { settings, log } = world.server.context();
  const url = new URL(settings.DATABASE_URL);
  url.searchParams.set('options', '-c timezone=Asia/Kathmandu -c datestyle=German');
  const { pool } = await connect(url.href, log);
  onTestFinished(() => pool.end());

  const { rows } = await pool.query(
    'select at, at::date as day from unnest($1::timestamptz[]) as at',
    [['2027-01-08 23:30Z', '2027-07-01 00:00:09.5+01', '2027-01-08 19:30:59.999999Z']],
  );
  expect(rows).toEqual([
    { at: '2027-01-08T23:30:00.000Z', day: '2027-01-08' },
    { at: '2027-06-30T23:00:09.500Z', day: '2027-06-30' },
    { at: '2027-01-08T19:30:59.999Z', day: '2027-01-08' },
  ]);
});
