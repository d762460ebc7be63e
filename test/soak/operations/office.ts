import { api, EXPORT_FORMATS, EXPORT_SUBJECTS, isNight } from '@league/contract';
import { changeSettings, importList, putOnWall } from '@league/dev/actors/index.ts';
import { liveIn, type Club, type KnownCompetition } from '../club/club.ts';
import { LISTS } from '../club/lists.ts';
import type { Operation } from './operation.ts';

export const officeOperations: Operation[] = [
  {
    name: 'import a list',
    weight: 2,
    refusals: ['invalid', 'tooManyTries'],
    start(club, chance) {
      const { name, text } = chance.pick(LISTS);
      return importList(club, text, { name, sport: 'squash' });
    },
  },
  {
    name: 'export',
    weight: 1,
    refusals: ['tooManyTries'],
    async start({ id, captain }, chance) {
      const query = { subject: chance.pick(EXPORT_SUBJECTS), format: chance.pick(EXPORT_FORMATS) };
      const download = await captain.call(api.exportClub, { id, query });
      // Its server may be killed partway.
      await Promise.allSettled([download.arrayBuffer()]);
    },
  },
  {
    name: 'change a points table',
    weight: 1,
    refusals: ['conflict'],
    start(club, chance) {
      const withOwnPoints = liveIn(club).filter(({ pointsTable }) => pointsTable);
      const [league] = chance.some(withOwnPoints, 1);
      if (!league?.pointsTable) return;
      const award = (): Record<'winner' | 'loser', number> => ({
        winner: 5 + chance.below(5),
        loser: chance.below(5),
      });
      const pointsTable = { played: league.pointsTable.played.map(award), walkover: award() };
      return club.admin
        .call(api.getCompetition, { id: league.id })
        .then((competition) => changeSettings(club, competition, { pointsTable }));
    },
  },
  {
    name: 'put on the wall',
    weight: 2,
    refusals: [],
    start: (club, chance) => putOnWall(club, chance.pick(leaguesIn(club))),
  },
  {
    name: 'take off the wall',
    weight: 1,
    refusals: [],
    start: (club, chance) =>
      club.admin.call(api.revokeWallLink, { id: chance.pick(leaguesIn(club)).id }),
  },
];

function leaguesIn(club: Club): KnownCompetition[] {
  return liveIn(club).filter((each) => !isNight(each));
}
