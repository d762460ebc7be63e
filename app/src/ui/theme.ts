import { createContext, use } from 'react';

const light = {
  ground: '#f5f6f2',
  card: '#ffffff',
  sunken: '#e9ece5',
  line: '#e0e4dd',
  outline: '#7f8b84',
  text: '#14201a',
  muted: '#525f58',
  accent: '#0b6b47',
  onAccent: '#ffffff',
  accentSoft: '#e2f1e9',
  warning: '#7a4b00',
  warningSoft: '#fdf1d8',
  danger: '#b3261e',
  dangerSoft: '#fbe9e7',
};

export type Theme = typeof light;
export type Colour = keyof Theme;

const dark: Theme = {
  ground: '#0c110e',
  card: '#171e1a',
  sunken: '#222b26',
  line: '#2a342e',
  outline: '#75827a',
  text: '#eef3ee',
  muted: '#a8b5ac',
  accent: '#b9ec5b',
  onAccent: '#10200a',
  accentSoft: '#24331a',
  warning: '#f5c869',
  warningSoft: '#372b10',
  danger: '#ffb4ab',
  dangerSoft: '#3d1a17',
};

/** Text on a tinted ground, for badges and notices. */
export const TONES = {
  neutral: { ink: 'muted', fill: 'sunken' },
  good: { ink: 'accent', fill: 'accentSoft' },
  warning: { ink: 'warning', fill: 'warningSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
} satisfies Record<string, { ink: Colour; fill: Colour }>;
export type Tone = keyof typeof TONES;

/** One listener serves every component. `useColorScheme` would add one for each piece of text. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useTheme(): Theme {
  return useIsDark() ? dark : light;
}
