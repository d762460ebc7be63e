import { api } from '@league/contract';
import { closePeriod, entrantOf, sitOut } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { ADMINS, MEMBERS, SUBSCRIBED_ADMINS, SUBSCRIBED_MEMBERS } from '../answers.ts';
import { ofBox } from '../scene.ts';

export const cases = [
  accessCase(api.getLooseEnds, ADMINS, ofBox),
  accessCase(api.listAbsentees, ADMINS, ofBox),
  accessCase(api.listPastPeriods, MEMBERS, ofBox),
  accessCase(api.listBoxWinners, MEMBERS, ofBox),
  accessCase(api.closePeriod, SUBSCRIBED_ADMINS, ofBox),
  accessCase(api.setPeriodRules, SUBSCRIBED_ADMINS, ({ box }) => ({
    id: box.id,
    body: { placesMoved: 1, rollsOver: false },
  })),
  accessCase(api.setSittingOut, { ...SUBSCRIBED_MEMBERS, member: 403, admin: 403 }, ({ box }) => ({
    id: box.id,
    body: { sitsOutNext: true },
  })),
  accessCase(api.sitEntrantOut, SUBSCRIBED_ADMINS, async ({ club, box, participant }) => ({
    id: (await entrantOf(club, await closePeriod(club, box), participant)).id,
  })),
  accessCase(api.restoreAbsentee, SUBSCRIBED_ADMINS, async ({ club, admin, box, participant }) => {
    await sitOut(participant, box);
    const { id } = await closePeriod(club, box);
    const [absentee] = (await admin.call(api.listAbsentees, { id })).items;
    return { id: String(absentee?.id) };
  }),
];
