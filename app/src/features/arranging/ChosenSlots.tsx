import type { Slot } from '@league/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, nameDay, Row, RowGroup, space, Text } from '../../ui';
import { useToday } from '../clubs/currentClub';
import { NUDGE_MINUTES, nudged } from './slots';

interface Props {
  slots: Slot[];
  onChange: (slots: Slot[]) => void;
}

export function ChosenSlots({ slots, onChange }: Props): ReactNode {
  const today = useToday();
  if (slots.length === 0) return null;

  return (
    <RowGroup>
      {slots.map((slot, index) => {
        const name = `${nameDay(slot.day, today)} ${slot.time}`;
        const nudge = (by: number): void =>
          onChange(slots.map((each) => (each === slot ? nudged(slot, by) : each)));
        return (
          <Row key={index} wrap gap="none" style={styles.row}>
            <Text variant="strong" figures style={styles.name}>
              {name}
            </Text>
            <IconButton
              label={`${NUDGE_MINUTES} minutes before ${name}`}
              glyph={Minus}
              colour="accent"
              onPress={() => nudge(-NUDGE_MINUTES)}
            />
            <IconButton
              label={`${NUDGE_MINUTES} minutes after ${name}`}
              glyph={Plus}
              colour="accent"
              onPress={() => nudge(NUDGE_MINUTES)}
            />
            <IconButton
              label={`Remove ${name}`}
              glyph={X}
              colour="muted"
              onPress={() => onChange(slots.filter((each) => each !== slot))}
            />
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', padding: space.xs, paddingLeft: space.lg },
  name: { flexGrow: 1 },
});
