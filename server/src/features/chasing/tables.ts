import type { ReminderKind } from '@league/contract';
import type { Timestamp } from '../../db/columns.ts';

export interface Reminder {
  memberId: string;
  matchId: string;
  kind: ReminderKind;
  /** Tells a new result or proposal from an earlier one in the same match. */
  occasion: string;
}

export interface ChasingTables {
  /** Those that have been sent. */
  reminders: Reminder & { userId: string; sentAt: Timestamp };
  mutedReminders: { userId: string; kind: ReminderKind };
}
