import { createMailbox, type Mailbox } from './mailbox.ts';
import { createMovableClock, type MovableClock } from './movableClock.ts';
import { createRecordingNotifier, type RecordingNotifier } from './recordingNotifier.ts';

/** The server's ports, with the handles that the demo and the tests use. */
export interface StandIns {
  clock: MovableClock;
  mailer: Mailbox;
  notifier: RecordingNotifier;
}

export function createStandIns(): StandIns {
  return {
    clock: createMovableClock(),
    mailer: createMailbox(),
    notifier: createRecordingNotifier(),
  };
}
