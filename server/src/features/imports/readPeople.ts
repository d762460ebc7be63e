import { isBoxHeading, namesGroup } from './boxes.ts';
import type { Columns } from './columns.ts';
import { isTitle, readRow, type Listed } from './readRow.ts';

export interface Line {
  line: number;
  cells: string[];
}

const BETWEEN_PARTNERS = /(?: ?[&/] ?| \+ | and )(?![^(]*\))/i;

/** Each person, in the box that heads them. Several boxes may stand side by side. */
export function* readPeople(body: Line[], columns: Columns): Generator<Listed> {
  let boxes: { heading: string; column: number }[] = [];
  for (const { line, cells } of body) {
    if (isBoxHeading(cells)) {
      boxes = cells.flatMap((heading, column) => (namesGroup(heading) ? { heading, column } : []));
    } else if (boxes.length < 2) {
      yield* readEntrant({ line, cells }, columns, boxes[0]?.heading);
    } else {
      for (const [index, { heading, column }] of boxes.entries()) {
        const under = cells.slice(column, boxes[index + 1]?.column);
        const name = under.find((cell) => /\p{L}{2}/u.test(cell));
        const email = under.find((cell) => cell !== name && cell.includes('@')) ?? '';
        if (name)
          yield* readEntrant({ line, cells: [name, email] }, { name: 0, email: 1 }, heading);
      }
    }
  }
}

/** One person, or both of a pair. Its row's email could be either's, so neither gets it. */
function readEntrant({ line, cells }: Line, columns: Columns, heading?: string): Listed[] {
  const { name = -1, partner = -1, box, rung } = columns;
  const names = [...(cells[name] ?? '').split(BETWEEN_PARTNERS), cells[partner] ?? ''].filter(
    (part) => /\p{L}{2}/u.test(part),
  );
  if (names.length !== 2 || isTitle(cells)) return [readRow(cells, line, columns, heading)];
  const pair = names.map((own) =>
    readRow([...cells, own], line, { name: cells.length, last: columns.last, box, rung }, heading),
  );
  // In a typed list, only the first name has the number before it.
  return pair.map((row) => ({ ...row, rung: pair[0]?.rung ?? null }));
}
