import { api } from '@league/contract';
import { enter, fixturesOf, importList } from '../actors/index.ts';
import type { Demo } from './cast.ts';

const LIST = `Name,Email,Box
Hannah Brooks,,1
Yusuf Demir,,1
Stan Hollis,,1
Rajesh Mehta,raj.mehta@example.com,1`;

/** A box from a spreadsheet. Stan has no account, and Raj is waiting in Approvals for his place. */
export async function seedImports({ club, player }: Demo): Promise<void> {
  const { competitionId: id } = await importList(club, LIST, {
    name: 'Lunchtime Racketball',
    sport: 'racketball',
  });
  if (!id) throw new Error('The list made no competition');
  await club.admin.call(api.generateFixtures, { id });

  const hannah = player('Hannah Brooks');
  for (const match of (await fixturesOf(hannah, { id })).filter(({ mySide }) => mySide))
    await enter(club.admin, match, '11-7 9-11 11-8 11-6');
}
