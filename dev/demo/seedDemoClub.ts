import { DEFAULT_TIME_ZONE } from '@league/contract';
import { addDays, dayIn } from '@league/rules';
import { admit, foundClub, seededRandom, signUp, type Stage } from '../actors/index.ts';
import { seedAnnouncements } from './announcements.ts';
import { seedArranging } from './arranging.ts';
import { seedBoxLeague } from './boxLeague.ts';
import { DEMO_ADMIN, DEMO_PLAYERS, type Demo } from './cast.ts';
import { seedFormats } from './formats.ts';
import { seedHouseRules } from './houseRules.ts';
import { seedImports } from './imports.ts';
import { seedLadders } from './ladders.ts';
import { seedMembers } from './members.ts';
import { seedNights } from './nights.ts';
import { seedPeriods } from './periods.ts';
import { seedPhotos } from './photos.ts';
import { seedRatings } from './ratings.ts';
import { seedSponsors } from './sponsors.ts';

/** A club in mid-season, made through the API as its members would have made it. */
export async function seedDemoClub(stage: Stage): Promise<Demo> {
  const club = await foundClub(await signUp(stage, DEMO_ADMIN));
  const players = await Promise.all(
    DEMO_PLAYERS.map(async (name) => admit(club, await signUp(stage, name))),
  );

  const demo: Demo = {
    stage,
    club,
    players,
    player(name) {
      const found = players.find((player) => player.name === name);
      if (!found) throw new Error(`${name} is not in the demo club`);
      return found;
    },
    random: seededRandom(1),
    day: (offset) => addDays(dayIn(DEFAULT_TIME_ZONE, stage.clock.now()), offset),
  };

  await seedBoxLeague(demo);
  await seedArranging(demo);
  await seedLadders(demo);
  await seedFormats(demo);
  await seedHouseRules(demo);
  await seedPeriods(demo);
  await seedRatings(demo);
  await seedNights(demo);
  await seedAnnouncements(demo);
  await seedPhotos(demo);
  await seedSponsors(demo);
  await seedImports(demo);
  await seedMembers(demo);
  return demo;
}
