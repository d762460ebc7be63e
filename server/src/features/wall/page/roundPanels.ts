import { describeGames } from '@league/rules';
import { h, type ComponentChild } from 'preact';
import type { WallRound } from '../nightRound.ts';
import { meeting } from './matchPanels.ts';
import { inLengths, panel } from './panel.ts';

/** A club night's courts, and who rests. */
export function roundPanels({ number, matches, resting }: WallRound): ComponentChild {
  const rows: ComponentChild[] = matches.map(({ sideA, sideB, result }, index) => [
    h('th', { scope: 'row' }, `Court ${index + 1}`),
    meeting(sideA, result ? describeGames(result.games, 'A') : 'v', sideB),
  ]);
  const resters = resting.map(({ name }) => name).join(', ');
  if (resters) rows.push([h('th', { scope: 'row' }, 'Resting'), h('td', { colSpan: 3 }, resters)]);
  return inLengths(rows).map((some) =>
    panel({ kind: 'courts', title: `Round ${number}`, titleSpan: 4, rows: some }),
  );
}
