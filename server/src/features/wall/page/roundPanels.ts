import type { Person } from '@league/contract';
import { describeGames } from '@league/rules';
import { h, type ComponentChild } from 'preact';
import type { WallRound } from '../nightRound.ts';
import { inLengths, names, panel } from './panel.ts';

/** A club night's courts, and who rests. */
export function roundPanels({ number, matches, resting }: WallRound): ComponentChild[] {
  const rows: ComponentChild[] = matches.map(({ sideA, sideB, result }, index) => [
    h('th', { scope: 'row' }, `Court ${index + 1}`),
    sideCell(sideA),
    h('td', { class: 'between' }, result ? describeGames(result.games, 'A') : 'v'),
    sideCell(sideB),
  ]);
  const resters = resting.map(({ name }) => name).join(', ');
  if (resters) rows.push([h('th', { scope: 'row' }, 'Resting'), h('td', { colSpan: 3 }, resters)]);
  return inLengths(rows).map((some) =>
    panel({ kind: 'courts', title: `Round ${number}`, titleSpan: 4, rows: some }),
  );
}

/** A line each, so that a long name never hides a partner's. */
function sideCell(people: Person[]): ComponentChild {
  return h('td', null, ...people.map((person) => names([person])));
}
