import { isChallengeLadder } from '@league/contract';
import { movesIn, type Move } from '@league/rules';
import { h, type ComponentChild } from 'preact';
import type { Wall } from '../findWall.ts';
import type { WallContent, WallRow } from '../queries.ts';
import { gridColumns } from './gridColumns.ts';
import { inLengths, names, panel } from './panel.ts';

/** What goes between an entrant's name and their points. */
export interface Columns {
  kind: 'grid' | 'standings';
  headings: ComponentChild;
  cellsOf: (row: WallRow) => ComponentChild;
}

type MarkedRow = WallRow & { move?: Move | null };

const MOVE_LABELS: Record<Move, string> = { up: 'Going up', down: 'Going down' };

const RECORD: Columns = {
  kind: 'standings',
  headings: ['Played', 'Won'].map((heading) => h('th', { scope: 'col' }, heading)),
  cellsOf: ({ played, won }) => [h('td', null, played), h('td', null, won)],
};

/** A grid for each box. Any other table, and a ladder, is cut into lengths that fit a TV. */
export function standingsPanels(wall: Wall, content: WallContent): ComponentChild[] {
  const { competition } = wall;
  const hasBoxes = competition.type === 'box';
  const hasGrids = hasBoxes && competition.format !== 'doublesRotating';
  const onlyTitle = isChallengeLadder(competition) ? 'Ladder' : 'Table';
  const playedIn = Map.groupBy(content.played, ({ box }) => box);

  return [...Map.groupBy(content.rows, ({ box }) => box)].flatMap(([box, table]) => {
    const moves = hasBoxes ? movesIn(table, { ...wall, box }) : [];
    const rows = table.map((row, index) => ({ ...row, move: moves[index] }));
    const columns = hasGrids ? gridColumns(competition, rows, playedIn.get(box) ?? []) : RECORD;
    return inLengths(rows).map((some) =>
      standingsPanel(hasBoxes ? `Box ${box}` : onlyTitle, some, columns),
    );
  });
}

function standingsPanel(title: string, rows: MarkedRow[], columns: Columns): ComponentChild {
  const isNight = rows[0]?.average !== undefined;
  const [measure, gone] = isNight ? ['Avg', ' (left)'] : ['Pts', ' (withdrawn)'];
  return panel({
    kind: columns.kind,
    title,
    titleSpan: 2,
    headings: [columns.headings, h('th', { scope: 'col' }, measure)],
    rows: rows.map((row) => [
      h('td', { class: 'rank' }, row.rank, row.move && moveMark(row.move)),
      h('th', { scope: 'row' }, names(row.members, row.withdrawn ? gone : '')),
      columns.cellsOf(row),
      h('td', { class: 'points' }, row.average?.toFixed(1) ?? row.points),
    ]),
  });
}

function moveMark(move: Move): ComponentChild {
  return h('span', { class: move, role: 'img', 'aria-label': MOVE_LABELS[move] });
}
