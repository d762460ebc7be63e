import { FORMER_MEMBER } from '@league/contract';
import type { FactsProps } from '../../ui';

/** Change this with anything that stores, shows or sends something new about a person. */
export const POLICY: readonly FactsProps[] = [
  {
    title: 'What is stored about you',
    facts: [
      'Your name, your email address and a salted hash of your password, to sign you in.',
      'Your clubs, competitions and results, with who entered, confirmed or disputed each one, and when.',
      'A rating in each sport, worked out from your results. Your requests to enter or sit out, and the last day of any time away.',
      'Photos that you add, without their location data, and which photos you report or hide. Announcements that you write.',
      'The times that you propose and agree for matches, which reminders you were sent, and which kinds you turned off.',
      'A phone number, only if you share one, until you stop sharing it or leave that club. A calendar link, only if you make one, until you turn it off.',
      'For each device that you sign in on: its model, when it was last used and, if you allow notifications, its push token.',
      'Hashes of your email and network addresses, briefly, to slow down anyone guessing passwords or codes.',
      "If an admin lists you before you have an account: your name, and perhaps your email address, which only that club's admins see. The address is dropped when you join or are removed.",
      'Whether your biometric lock is on. Your face and fingerprints never leave your phone.',
    ],
  },
  {
    title: 'Who can see it',
    facts: [
      "Your club's members see your name, your results, your approved photos, when you are away and, unless the club hides them, your ratings. Its admins also see requests to join, disputes and photos that await approval.",
      'Your club sees the time agreed for a match. Only its players see the times proposed, or a number that you share, and only until that match is settled.',
      'Anyone with a player’s calendar link, such as their calendar service, sees the time, club, competition and players of their arranged matches.',
      "Other members don't see your email address, and other clubs see nothing.",
      "Admins can export their club's names, results and tables. If they import a list with your email address on it, they see that it is yours.",
      'You can download your own data at any time.',
      'If an admin puts a competition on the wall, anyone with its link sees the names, fixtures and confirmed scores in it.',
      'Whoever runs this server can reach all that it stores.',
    ],
  },
  {
    title: 'Other services',
    facts: [
      'A mail service gets your email address, to deliver codes, notices and reminders.',
      'Notifications pass through Expo, then Apple or Google.',
      "An admin who pays does so on Stripe's own page. Stripe keeps their payment details, and we never see the card.",
      'If crash reports are switched on, they carry the fault, the kind of device and your account id, and not your name or email.',
    ],
  },
  {
    title: 'On your device',
    facts: [
      'The app keeps your sign-in and a copy of your clubs, so that it works with no signal. Signing out removes both. A result or photo that is still to be sent waits for you to sign in again.',
    ],
  },
  {
    title: 'How long it is kept',
    facts: [
      'A device is signed out after 90 days unused. The rest stays until you delete your account, or the club is closed.',
      `Deleting your account removes your name, email, phone number, calendar link, photos and devices at once. Your results stay, under "${FORMER_MEMBER}". Any backup of the server holds older data until it is replaced.`,
    ],
  },
];
