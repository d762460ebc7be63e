import { Refusal } from '@league/contract';
import { getCountries, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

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

function countryOf(timeZone: string): CountryCode | undefined {
  // A zone can have several names, and a country lists only one of them.
  const listedName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  return getCountries().find((region) =>
    new Intl.Locale('en', { region }).getTimeZones()?.includes(listedName),
  );
}
