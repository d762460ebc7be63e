import pg from 'pg';

/** Has PostgreSQL write every time as in "2027-01-08 19:30:00.25+00", however it was set up. */
export const TIME_FORMAT = `set timezone = 'UTC'; set datestyle = 'ISO'`;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

/** Values as the contract carries them: counts as numbers, and days and times as ISO text. */
export const CONTRACT_TYPES = new pg.TypeOverrides();
CONTRACT_TYPES.setTypeParser(INT8, Number);
CONTRACT_TYPES.setTypeParser(DATE, String);
CONTRACT_TYPES.setTypeParser(TIMESTAMPTZ, toIsoText);

/** Going through a `Date` would take a seventh of the time of a list of members. */
function toIsoText(time: string): string {
  const milliseconds = time.slice(20, -'+00'.length).padEnd(3, '0').slice(0, 3);
  return `${time.slice(0, 10)}T${time.slice(11, 19)}.${milliseconds}Z`;
}
