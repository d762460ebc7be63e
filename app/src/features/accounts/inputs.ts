import type { InputProps } from '../../ui';

// Each gives the keyboard that suits it, and lets the phone fill it in.
const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const;

export const NAME_INPUT = {
  label: 'Name',
  hint: 'As your club knows you.',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const EMAIL_INPUT = {
  ...EXACT,
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
} satisfies InputProps;

export const PASSWORD_INPUT = {
  ...EXACT,
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies InputProps;

export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
  hint: 'At least 8 characters.',
} as const;

export const CODE_INPUT = {
  label: 'Code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
} satisfies InputProps;
