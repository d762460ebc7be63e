import type { Day } from '@league/rules';
import type { Player, Random, Stage, StagedClub } from '../actors/index.ts';

export const DEMO_ADMIN = 'Olivia Grant';

/** Strongest first. The first two are the sign-ins that `npm run dev` prints. */
export const DEMO_PLAYERS = [
  'Asha Patel',
  'Ben Okafor',
  'Zoë Müller',
  'Tom Reid',
  'Mei Lin',
  "Callum O'Neill",
  'Priya Nair',
  'Graham Whitlock',
  'Sofia Rossi',
  'Daniel Adeyemi',
  'Margaret Ashworth',
  'Luis Ortega',
  'Hannah Brooks',
  'Yusuf Demir',
] as const;

export const DEMO_APPLICANTS = ['Noah Fielding', 'Imogen Clarke', 'Raj Mehta'];

/** What each part of the demo is given. */
export interface Demo {
  stage: Stage;
  club: StagedClub;
  players: Player[];
  player: (name: (typeof DEMO_PLAYERS)[number]) => Player;
  random: Random;
  /** The day that is this many days from today. */
  day: (offset: number) => Day;
}
