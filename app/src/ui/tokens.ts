export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 16, sheet: 24, round: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH = 44;

/** On a wide screen the app is a centred column. */
export const column = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;

/** A list in a `fixed` screen takes the room that is left, and never less than this. */
export const listRoom = { height: 280, flexGrow: 1, flexShrink: 0 } as const;

export const typeface = {
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  heavy: 'Inter-Bold',
} as const;

export const typeScale = {
  display: { fontFamily: typeface.heavy, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: typeface.heavy, fontSize: 24, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: typeface.strong, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: typeface.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: typeface.strong, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
} as const;
