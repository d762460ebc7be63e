import { nameSide, type Person } from '@league/contract';
import { h, type ComponentChild } from 'preact';

/** What fits on a TV, under the heading row. Half as many take half its height. */
const ROWS_A_PANEL = 12;

const LONG_NAME = 20;

interface Panel {
  kind: 'grid' | 'standings' | 'matches' | 'courts';
  title: string;
  /** How many columns the title runs across. */
  titleSpan: number;
  headings?: ComponentChild;
  rows: ComponentChild[];
}

export function panel({ kind, title, titleSpan, headings, rows }: Panel): ComponentChild {
  const titleCell = h('th', { class: 'title', scope: 'col', colSpan: titleSpan }, title);
  return h(
    'section',
    { class: rows.length > ROWS_A_PANEL / 2 ? `${kind} tall` : kind },
    h(
      'table',
      { 'aria-label': title },
      h('thead', null, h('tr', null, titleCell, headings)),
      h('tbody', null, ...rows.map((cells) => h('tr', null, cells))),
    ),
  );
}

/** Cuts a long table into lengths that fit a TV. */
export function inLengths<Row>(rows: Row[]): Row[][] {
  return [...Map.groupBy(rows, (_row, index) => Math.floor(index / ROWS_A_PANEL)).values()];
}

/** A player's name or a pair's, in smaller type if it is likely to need two lines. */
export function names(people: Person[], suffix = ''): ComponentChild {
  const text = nameSide(people) + suffix;
  const isLong = people.length > 1 || text.length > LONG_NAME;
  return h('span', { class: isLong ? 'names long' : 'names' }, text);
}
