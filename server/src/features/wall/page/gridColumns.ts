import { initialsOf, nameSide, type Person } from '@league/contract';
import { describeGames, summarise, type ScoreFormat, type Side } from '@league/rules';
import { h, type ComponentChild } from 'preact';
import { sideOf } from '../../results/abilities.ts';
import type { ConfirmedMatch } from '../../standings/confirmed.ts';
import type { WallRow } from '../queries.ts';
import type { Columns } from './standingsPanels.ts';

/** A column for each opponent: read along a row for that entrant's scores. */
export function gridColumns(
  format: ScoreFormat,
  box: WallRow[],
  played: ConfirmedMatch[],
): Columns {
  function cell(row: WallRow, opponent: WallRow): ComponentChild {
    if (row === opponent) return h('td', { class: 'self' });
    const match = played.find((each) => sideIn(each, row) && sideIn(each, opponent));
    const side = match && sideIn(match, row);
    if (!side) return h('td', null);
    const { won, winner } = summarise(format, match.result);
    const hasWon = winner === side;
    const walkover = hasWon ? 'w/o' : '–';
    const score = match.result.outcome === 'walkover' ? walkover : describeGames([won], side);
    return h('td', { class: hasWon ? 'won' : 'lost' }, score);
  }

  return {
    kind: 'grid',
    headings: box.map(({ members }) =>
      h('th', { scope: 'col', 'aria-label': nameSide(members) }, initialsOfSide(members)),
    ),
    cellsOf: (row) => box.map((opponent) => cell(row, opponent)),
  };
}

function sideIn(match: ConfirmedMatch, { members: [member] }: WallRow): Side | null {
  return member ? sideOf(match, member.id) : null;
}

/** A pair goes by the first letter of each name. */
function initialsOfSide(people: Person[]): string {
  const firstNames = people.map(({ name }) => name.split(' ')[0]);
  return initialsOf(people.length > 1 ? firstNames.join(' ') : nameSide(people));
}
