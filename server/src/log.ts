import { hideValues } from '@league/contract';
import { destination, pino, type Logger } from 'pino';
import type { Settings } from './settings.ts';

/** Log a fault as `err`, or its message as `reason`. Both lose the values that they quote. */
export function createLog(level: Settings['LOG_LEVEL']): Logger {
  return pino(
    { level, serializers: { err: describeFault, reason: hideValues } },
    // Lines are written in batches, so that no request waits for one.
    destination({ sync: false }),
  );
}

/** Takes only these fields: PostgreSQL's `detail` holds whole rows, and SMTP's `rejected` emails. */
function describeFault(fault: unknown): object {
  if (!(fault instanceof Error)) return { message: hideValues(String(fault)) };
  const { name, code, message, stack = '', cause } = fault as NodeJS.ErrnoException;
  return {
    name,
    code,
    message: hideValues(message),
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
    cause: cause === undefined ? undefined : describeFault(cause),
  };
}
