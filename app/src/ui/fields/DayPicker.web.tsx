import type { ReactNode } from 'react';
import { useIsDark, useTheme } from '../theme';
import type { DayPickerProps } from './DayPicker';
import { inputStyle } from './Input';

export function DayPicker({ label, value, onChange, latest }: DayPickerProps): ReactNode {
  const colorScheme = useIsDark() ? 'dark' : 'light';
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      max={latest}
      onChange={({ target }) => onChange(target.value || null)}
      style={{ ...inputStyle(useTheme()), width: '100%', boxSizing: 'border-box', colorScheme }}
    />
  );
}
