import { dayIn, type Day } from '@league/rules';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { nameFullDay } from '../wording';
import { inputStyle } from './Input';

export interface DayPickerProps {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
  latest?: Day;
}

// The picker works in the phone's own time zone. Midday is safe from any change of the clocks.
const middayOn = (day: Day): Date => new Date(`${day}T12:00:00`);

export function DayPicker({ label, value, onChange, latest }: DayPickerProps): ReactNode {
  const theme = useTheme();
  const [isOpen, setOpen] = useState(false);
  const shown = value ? nameFullDay(value) : 'Choose a date';
  const picker = {
    value: value ? middayOn(value) : new Date(),
    maximumDate: latest ? middayOn(latest) : undefined,
    onValueChange: (_event: unknown, date: Date): void => {
      setOpen(false);
      onChange(dayIn(Intl.DateTimeFormat().resolvedOptions().timeZone, date));
    },
  };

  function toggle(): void {
    // Android's is a dialog, which as a component would open afresh with each render.
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, mode: 'date' });
    else setOpen(!isOpen);
  }

  return (
    <>
      <Touchable label={`${label}: ${shown}`} onPress={toggle} style={inputStyle(theme)}>
        <Text colour={value ? 'text' : 'muted'}>{shown}</Text>
      </Touchable>
      {isOpen && <DateTimePicker {...picker} mode="date" display="inline" />}
    </>
  );
}
