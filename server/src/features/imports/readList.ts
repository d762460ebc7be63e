import { LIMITS, Refusal } from '@league/contract';
import { completeBoxes, isBoxHeading } from './boxes.ts';
import { columnsNamedBy, guessColumns, isHeader, type Columns } from './columns.ts';
import { namesBox } from './places.ts';
import { readCells } from './readCells.ts';
import { readPeople, type Line } from './readPeople.ts';
import { isTitle, type Listed } from './readRow.ts';
import { tooManyRows } from './refusals.ts';

/** Longer than any name or email, so a cell that is cut short is still at fault. */
const LONGEST_CELL = 300;
const LINES_ABOVE_HEADER = 20;

/** The people in a member list, however it is laid out. */
export async function readList(
  file: Buffer,
  timeZone: string,
): Promise<{ rows: Listed[]; notes: string[] }> {
  const sheet = await readCells(file, timeZone);
  const lines = sheet.rows
    .flatMap((cells, index) =>
      cells.some(Boolean) ? { line: index + 1, cells: cells.map(tidy) } : [],
    )
    // Empty rows go, and so do ruled lines.
    .filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
  // Twice, since there may be a heading to every box.
  if (lines.length > 2 * LIMITS.importRows) throw tooManyRows();

  const header = lines
    .slice(0, LINES_ABOVE_HEADER)
    .find(({ cells }) => isHeader(cells) && cells.filter(Boolean).length > 1);
  const body = lines.filter(
    ({ line, cells }) => isBoxHeading(cells) || (line > (header?.line ?? 0) && !isHeader(cells)),
  );
  const columns = findColumns(header?.cells ?? [], body);
  const rows = [...readPeople(body, columns).take(LIMITS.importRows + 1)];
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  if (!rows.some(({ name }) => name))
    throw Refusal.ofField('file', 'No names were found. Put one person on each row');

  const unread = header?.cells.filter((cell, at) => cell && !Object.values(columns).includes(at));
  const notes = unread?.length ? [`Columns not imported: ${unread.slice(0, 10).join(', ')}.`] : [];
  return { rows, notes: [...sheet.notes, ...notes, ...completeBoxes(rows)] };
}

/** Also drops the apostrophe with which an export keeps a name from being run as a formula. */
function tidy(cell: string): string {
  return cell
    .normalize()
    .replace(/[\s\u200b]+/g, ' ')
    .trim()
    .slice(0, LONGEST_CELL)
    .replace(/^'(?=[=+\-@\d])/, '');
}

function findColumns(header: string[], body: Line[]): Columns {
  const named = columnsNamedBy(header);
  if ((named.name ?? named.first ?? named.last) !== undefined) return named;
  const people = body
    .map(({ cells }) => cells)
    .filter((row) => !isBoxHeading(row) && !isTitle(row));
  const guessed = guessColumns(people);
  const { name, first, last, email } = guessed;
  // Under a box's heading, any other figures are scores.
  const isPlaced =
    header.length > 0 || body.some(({ cells }) => isBoxHeading(cells) && cells.some(namesBox));
  return isPlaced ? { name, first, last, email, ...named } : guessed;
}
