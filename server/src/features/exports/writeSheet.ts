import type { ExportFormat } from '@league/contract';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

/** A `Date` stands for a day, at midnight UTC. */
type Cell = string | number | Date | null;

export interface Sheet {
  title: string;
  headings: string[];
  rows: Cell[][];
}

/** A sheet with a row for each item, and a column for each heading. */
export function sheetOf<Item>(
  title: string,
  items: readonly Item[],
  columns: Record<string, (item: Item) => Cell>,
): Sheet {
  const cells = Object.values(columns);
  const rows = items.map((item) => cells.map((cellOf) => cellOf(item)));
  return { title, headings: Object.keys(columns), rows };
}

export const WRITERS: Record<ExportFormat, (sheet: Sheet) => Buffer | Promise<Buffer>> = {
  csv: writeCsv,
  xlsx: writeXlsx,
};

/** Without it, Excel takes UTF-8 for the local code page. */
const BYTE_ORDER_MARK = '\ufeff';

function writeCsv({ headings, rows }: Sheet): Buffer {
  const lines = [headings, ...rows.map((row) => row.map(plain))];
  return Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse(lines, { escapeFormulae: true })}\r\n`);
}

/** Text is stored as text, which a spreadsheet never runs. */
function writeXlsx({ title, headings, rows }: Sheet): Promise<Buffer> {
  const header = headings.map((value) => ({ value, fontWeight: 'bold' as const }));
  const columns = headings.map((heading, index) => {
    const lengths = rows.map((row) => String(plain(row[index] ?? '')).length);
    return { width: 2 + lengths.reduce((a, b) => Math.max(a, b), heading.length) };
  });
  const look = { sheet: title, columns, stickyRowsCount: 1, dateFormat: 'd mmm yyyy' };
  return writeXlsxFile([header, ...rows], look).toBuffer();
}

/** Each row as an object, under its headings. */
export function recordsOf({ headings, rows }: Sheet): object[] {
  return rows.map((row) =>
    Object.fromEntries(headings.map((heading, index) => [heading, plain(row[index] ?? null)])),
  );
}

function plain(cell: Cell): Exclude<Cell, Date> {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : cell;
}
