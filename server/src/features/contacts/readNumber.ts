import { Refusal } from '@league/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { countryOf } from '../clubs/countryOf.ts';

/** A number however it was typed, in international form. With no country code, it is the club's. */
export function readNumber(typed: string, timeZone: string): string {
  const number = parsePhoneNumberFromString(typed, countryOf(timeZone));
  // By length alone: a list of the ranges in use goes stale, and would refuse new numbers.
  if (!number?.isPossible() || number.ext) {
    throw Refusal.ofField(
      'number',
      'Enter one whole phone number. If it is from abroad, start with + and its country code',
    );
  }
  return number.formatInternational();
}
