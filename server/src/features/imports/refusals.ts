import { LIMITS, Refusal } from '@league/contract';

export function unreadable(): Refusal {
  return Refusal.ofField(
    'file',
    "This file can't be read. Save it as .xlsx or CSV, with no password",
  );
}

export function tooManyRows(): Refusal {
  const limit = LIMITS.importRows.toLocaleString('en-GB');
  return new Refusal('tooLarge', `That list is too long. The limit is ${limit} rows`);
}
