import { analyse } from 'chardet';
import { countryOf } from '../clubs/countryOf.ts';

/** chardet's confidence in text that is well-formed Unicode. */
const WELL_FORMED = 80;

/** Where Windows saves text in something other than Windows-1252. */
const COUNTRIES_BY_CODE_PAGE = {
  'windows-1250': ['AL', 'BA', 'CZ', 'HR', 'HU', 'PL', 'RO', 'SI', 'SK'],
  'windows-1251': ['BG', 'BY', 'MK', 'RU', 'UA'],
  'windows-1253': ['CY', 'GR'],
  'windows-1254': ['TR'],
  'windows-1255': ['IL'],
  'windows-1257': ['EE', 'LT', 'LV'],
  'windows-874': ['TH'],
  shift_jis: ['JP'],
  gb18030: ['CN'],
  big5: ['HK', 'TW'],
  'euc-kr': ['KR'],
};

/** Names are too little text for chardet to tell code pages apart, so the club's country does. */
export function decode(file: Buffer, timeZone: string): string {
  const unicode = analyse(file).find(
    ({ name, confidence }) => /^UTF-(8|16)/.test(name) && confidence >= WELL_FORMED,
  );
  return new TextDecoder(unicode?.name ?? codePageOf(countryOf(timeZone))).decode(file);
}

function codePageOf(country = ''): string {
  const local = Object.entries(COUNTRIES_BY_CODE_PAGE).find(([, users]) => users.includes(country));
  return local?.[0] ?? 'windows-1252';
}
