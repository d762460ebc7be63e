import { getCountries, type CountryCode } from 'libphonenumber-js';

export function countryOf(timeZone: string): CountryCode | undefined {
  // A zone can have several names, and a country lists only one of them.
  const listedName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  return getCountries().find((region) =>
    new Intl.Locale('en', { region }).getTimeZones()?.includes(listedName),
  );
}
