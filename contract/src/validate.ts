import { ValidationError, type Schema } from 'yup';
import { Refusal } from './refusal.ts';

const MOST_FAULTS = 20;

/** The tidied value, or a refusal that names each field at fault. */
export function validate<Value>(schema: Schema<Value>, sent: unknown): Value {
  try {
    return schema.validateSync(sent, { abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (error instanceof ValidationError) throw toRefusal(error);
    // yup coerces before it checks, which throws on `{"toString": 1}` and on very deep nesting.
    if (error instanceof TypeError || error instanceof RangeError) {
      throw new Refusal('invalid', 'The request is not of the documented shape');
    }
    throw error;
  }
}

function toRefusal(error: ValidationError): Refusal {
  const faults = new Map<string, string>();
  for (const { path, message, type } of (error.inner.length > 0 ? error.inner : [error]).slice(
    0,
    MOST_FAULTS,
  )) {
    const field = path?.length ? path : 'body';
    if (type === 'required' || !faults.has(field)) faults.set(field, message);
  }
  const summary = [...faults].map(([field, message]) => `${field}: ${message}`).join('. ');
  return new Refusal('invalid', summary, Object.fromEntries(faults));
}
