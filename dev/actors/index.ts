export * from './announcements.ts';
export * from './clubs.ts';
export * from './competitions.ts';
export * from './games.ts';
export * from './ladders.ts';
export * from './people.ts';
export * from './playMatch.ts';
export * from './seededRandom.ts';
