import { nameSport } from '@league/contract';
import { SPORTS, type Sport } from '@league/rules';
import { SPORT_MARKS, type Option } from '../../ui';

export function sportOptions(sports: readonly Sport[] = SPORTS): Option<Sport>[] {
  return SPORTS.filter((sport) => sports.includes(sport)).map((value) => ({
    value,
    label: nameSport(value),
    glyph: SPORT_MARKS[value].glyph,
  }));
}
