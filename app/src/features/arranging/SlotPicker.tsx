import { MOST_PROPOSED_TIMES, type Slot } from '@league/contract';
import { timeIn, type Day } from '@league/rules';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, nameDay, optionsFrom, Row, Segments, space, Stack, useClock } from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';
import { daysToOffer, isSameSlot, TIMES_OF_DAY, type PartOfDay } from './slots';

const PARTS = optionsFrom({ Morning: 'Morning', Afternoon: 'Afternoon', Evening: 'Evening' });

interface Props {
  endDate: Day | null;
  slots: Slot[];
  onChange: (slots: Slot[]) => void;
}

/** A strip of days over a pad of times, so that a time takes a tap or two and no keyboard. */
export function SlotPicker({ endDate, slots, onChange }: Props): ReactNode {
  const { timeZone } = useClub();
  const today = useToday();
  const timeNow = useClock((now) => timeIn(timeZone, now));
  const days = daysToOffer(today, endDate);
  const [day, setDay] = useState(days[1] ?? today);
  const [part, setPart] = useState<PartOfDay>('Evening');
  const isFull = slots.length >= MOST_PROPOSED_TIMES;

  return (
    <Stack>
      <ScrollView horizontal style={styles.strip}>
        <Row gap="sm" role="radiogroup" aria-label="Day" style={styles.days}>
          {days.map((offered) => (
            <Chip
              key={offered}
              role="radio"
              label={nameDay(offered, today)}
              glyph={slots.some((slot) => slot.day === offered) ? Check : undefined}
              checked={offered === day}
              onPress={() => setDay(offered)}
            />
          ))}
        </Row>
      </ScrollView>
      <Segments label="Part of the day" options={PARTS} value={part} onChange={setPart} />
      <Row wrap gap="sm" role="group" aria-label="Time">
        {TIMES_OF_DAY[part].map((time) => {
          const others = slots.filter((slot) => !isSameSlot(slot, { day, time }));
          const isChosen = others.length < slots.length;
          return (
            <Stack key={time} style={styles.time}>
              <Chip
                role="checkbox"
                label={time}
                checked={isChosen}
                disabled={!isChosen && (isFull || (day === today && time <= timeNow))}
                onPress={() => onChange(isChosen ? others : [...slots, { day, time }])}
              />
            </Stack>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  days: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  time: { minWidth: 80, flexGrow: 1 },
});
