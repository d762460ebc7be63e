import type { Glyph } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  glyph?: Glyph;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Options from a table of labels, in its order. */
export function optionsFrom<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export interface ToggleProps {
  label: string;
  checked: boolean;
  onPress: () => void;
}

/** `values` with `value` taken out if it was in, and put in if it wasn't. */
export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
