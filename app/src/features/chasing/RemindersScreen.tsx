import { api, NEAR_DEADLINE_DAYS, REMINDER_KINDS, type ReminderKind } from '@league/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { Loaded, RowGroup, Screen, SwitchRow, Text, type Glyph } from '../../ui';

const KINDS: Record<ReminderKind, { glyph: Glyph; title: string; detail: string }> = {
  confirmation: {
    glyph: CircleCheck,
    title: 'Results to confirm',
    detail: 'A day before one confirms itself.',
  },
  proposal: {
    glyph: CalendarClock,
    title: 'Proposed times',
    detail: 'When an opponent is still waiting for your answer.',
  },
  challenge: {
    glyph: Swords,
    title: 'Challenges',
    detail: "When you've been challenged and haven't offered a time.",
  },
  unplayed: {
    glyph: Hourglass,
    title: 'Unplayed matches',
    detail: `${NEAR_DEADLINE_DAYS} days before the deadline, if no time is agreed.`,
  },
};

const SENT_BY = {
  push: 'They come as notifications.',
  email: 'They come by email, since none of your phones has notifications on.',
};

export function RemindersScreen(): ReactNode {
  const read = useRead(api.getReminders, {});
  return (
    <Screen title="Reminders" refreshable>
      <Loaded read={read}>
        {({ muted, sentBy }) => (
          <>
            <Text colour="muted">Each is sent once, and never at night. {SENT_BY[sentBy]}</Text>
            <RowGroup>
              {REMINDER_KINDS.map((kind) => (
                <ReminderSwitch key={kind} kind={kind} isOn={!muted.includes(kind)} />
              ))}
            </RowGroup>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function ReminderSwitch({ kind, isOn }: { kind: ReminderKind; isOn: boolean }): ReactNode {
  const change = useWrite(api.setReminder);
  return (
    <SwitchRow
      {...KINDS[kind]}
      value={change.isPending ? change.variables.body.isOn : isOn}
      disabled={change.isPending}
      onChange={(value) => change.mutate({ body: { kind, isOn: value } })}
    />
  );
}
