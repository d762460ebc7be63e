import { api } from '@league/contract';
import { apply, signUp, type Actor } from '@league/dev/actors/index.ts';
import type { Demo } from '@league/dev/demo/cast.ts';
import { expect } from '@playwright/test';
import type { Phone } from './phone.ts';

/** A screen's address, then any taps that lead on to one of its tabs or sheets. */
export type Stop = [path: string, ...taps: Parameters<Phone['tap']>[]];

export interface Leg {
  visitor: Actor | null;
  stops: Stop[];
}

/** Every screen and the main sheets, each with someone who can reach it in the demo club. */
export async function planTour({ stage, club, player }: Demo): Promise<Leg[]> {
  const { admin, id } = club;
  const asha = player('Asha Patel');
  const { items } = await admin.call(api.listCompetitions, { id });
  const named = (name: string): string => items.find((one) => one.name === name)?.id ?? '';
  const [boxes, ladder, night, monthly] = [
    named('Squash Boxes'),
    named('Tennis Ladder'),
    named('Padel Americano'),
    named('Monthly Racketball'),
  ];
  const first = (rows: { id: string }[]): string => rows[0]?.id ?? '';
  const home = await asha.call(api.getHome, { id });
  const [fixture, news] = [first(home.fixtures), first(home.announcements.items)];
  const rung = first((await asha.call(api.listRungs, { id: ladder })).items);
  const sponsor = first((await admin.call(api.listSponsors, { id })).sponsors);
  const founder = await signUp(stage, 'Freya Lund');
  await founder.call(api.createClub, { body: { name: 'Lund Padel', sports: ['padel'] } });

  return [
    {
      visitor: asha,
      stops: [
        ['/'],
        ['/', ['Dispute']],
        ['/', ['Challenge: Tennis Ladder']],
        ['/', ['Switch club']],
        ['/competitions'],
        ['/profile'],
        ['/profile', [/^Away or injured/]],
        ['/profile', [/^Leave club/]],
        ['/announcements'],
        [`/announcement?id=${news}`],
        [`/competition?id=${boxes}`],
        [`/competition?id=${boxes}`, ['Grid', 'radio']],
        [`/competition?id=${boxes}`, ['Fixtures', 'tab']],
        [`/competition?id=${boxes}`, ['History', 'tab']],
        [`/competition?id=${ladder}`],
        [`/competition?id=${night}`],
        [`/rung?id=${rung}`],
        [`/rules?id=${boxes}`],
        [`/past-periods?id=${monthly}`],
        [`/box-winners?id=${monthly}`],
        [`/choose-partner?id=${named('Padel Pairs Ladder')}`],
        ['/my-fixtures'],
        [`/match?id=${fixture}`],
        [`/match?id=${first(home.unsettled)}`],
        [`/propose-times?id=${fixture}`],
        [`/score-entry?id=${fixture}`],
        [`/player?id=${player('Ben Okafor').id}`],
        ['/club-photos'],
        ['/phone-number'],
        ['/calendar'],
        ['/reminders'],
        ['/devices'],
        ['/delete-account'],
      ],
    },
    {
      visitor: admin,
      stops: [
        ['/'],
        ['/admin'],
        ['/approvals'],
        ['/entry-requests'],
        ['/disputes'],
        ['/photo-moderation'],
        ['/behind'],
        ['/members'],
        ['/members', [/^Asha Patel/]],
        ['/members', ['Add a player']],
        ['/invites'],
        ['/import'],
        ['/manage-announcements'],
        ['/new-announcement'],
        [`/edit-announcement?id=${news}`],
        ['/sponsors'],
        ['/new-sponsor'],
        [`/edit-sponsor?id=${sponsor}`],
        ['/edit-club'],
        ['/export'],
        ['/subscription'],
        [`/hand-over?clubId=${id}`],
        ['/new-competition'],
        [`/competition?id=${boxes}`],
        [`/competition?id=${boxes}`, ['Manage']],
        [`/edit-competition?id=${boxes}`],
        [`/add-players?id=${ladder}`],
        [`/entrants?id=${boxes}`],
        [`/wall-link?id=${boxes}`],
        ['/new-night'],
        [`/attendance?id=${night}`],
      ],
    },
    {
      visitor: null,
      stops: [
        ['/'],
        ['/sign-up'],
        ['/sign-in'],
        ['/request-code?purpose=signIn'],
        ['/enter-code'],
        ['/reset-password'],
        ['/privacy'],
      ],
    },
    {
      visitor: await signUp(stage, 'Nina Holt'),
      stops: [['/club-choice'], ['/create-club'], ['/join']],
    },
    { visitor: await apply(club, await signUp(stage, 'Arun Shah')), stops: [['/join-pending']] },
    { visitor: founder, stops: [['/subscribe']] },
  ];
}

/** Goes to a stop, lets `look` see it and leaves, all without loading the page again. */
export async function visit(
  phone: Phone,
  [path, ...taps]: Stop,
  look: () => Promise<void>,
): Promise<void> {
  const { page } = phone;
  async function settle(): Promise<void> {
    await page.evaluate('new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)))');
    await expect(phone.find('progressbar', 'Loading').first()).not.toBeInViewport();
  }

  await expect(phone.find('heading').first()).toBeVisible();
  if (!page.url().endsWith(path)) {
    await page.evaluate(`
      history.pushState(null, '', ${JSON.stringify(path)});
      dispatchEvent(new PopStateEvent('popstate'));
    `);
    // The app marks the entry as its own once it has followed it.
    await expect.poll(() => page.evaluate('history.state'), path).not.toBeNull();
  }
  await settle();
  for (const tap of taps) {
    await phone.tap(...tap);
    await settle();
  }
  const close = phone.find('button', 'Close');
  const isSheet = (await close.count()) > 0;
  // A trial click waits for the sheet to stop moving.
  if (isSheet) await close.click({ trial: true });

  await look();

  if (isSheet) await close.click();
  await expect(phone.find('dialog')).toBeHidden();
  if (await phone.find('button', 'Back').isVisible()) {
    await phone.tap('Back');
    await expect(page).not.toHaveURL(({ pathname, search }) => pathname + search === path);
  }
}
