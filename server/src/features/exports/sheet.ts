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

/** Each row as an object, under its headings. */
export function recordsOf({ headings, rows }: Sheet): object[] {
  return rows.map((row) =>
    Object.fromEntries(headings.map((heading, index) => [heading, plain(row[index] ?? null)])),
  );
}

export function plain(cell: Cell): Exclude<Cell, Date> {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : cell;
}
