import { namesBox, readPlace } from './places.ts';

/** Headings in lower case, with only their letters and digits. */
const HEADINGS = {
  first: /^(player|member)?s?((first|fore|given|christian)names?|first)$/,
  last: /^(player|member)?s?((last|sur|family|second)names?|last)$/,
  name: /^((player|member)?s?(full|display)?names?|(nameof)?(player|member)s?|player1|pairs?)$/,
  partner: /^(player2|partner)$/,
  email: /^(player|member|contact|primary)?s?e?mails?(address)?1?$/,
  box: /^(current|new|starting)?(box|division|div|group|league|pool)(no|num|number)?$/,
  rung: /^(current|new|starting)?(ladder|(ladder)?(rung|pos|position|rank|ranking|place|seed))(no|num|number)?$/,
};

type Meaning = keyof typeof HEADINGS;

/** Which column holds what, counted from 0. */
export type Columns = Partial<Record<Meaning, number>>;

const MOST_COLUMNS_GUESSED = 50;

function meaningOf(cell: string): Meaning | undefined {
  const heading = cell.toLowerCase().replace(/\([^()]*\)|[^\p{L}\d@]/gu, '');
  return (Object.keys(HEADINGS) as Meaning[]).find((meaning) => HEADINGS[meaning].test(heading));
}

/** One known word among others is not enough: Gary Player is a name. */
export function isHeader(row: string[]): boolean {
  const known = row.filter((cell) => cell && meaningOf(cell));
  const isAllKnown = known.length > 0 && known.length === row.filter(Boolean).length;
  return isAllKnown || known.length > 1 || known.some((cell) => /name|e.?mail/i.test(cell));
}

export function columnsNamedBy(header: string[]): Columns {
  const columns: Columns = {};
  header.forEach((cell, index) => {
    const meaning = meaningOf(cell);
    if (meaning) columns[meaning] ??= index;
  });
  return columns;
}

/** Tells the columns of a list with no header by what most of their cells hold. */
export function guessColumns(rows: string[][]): Columns {
  const columns: Columns = {};
  for (let index = 0; index < MOST_COLUMNS_GUESSED; index += 1) {
    const cells = rows.map((row) => row[index] ?? '').filter(Boolean);
    const mostly = (holds: (cell: string) => boolean): boolean =>
      cells.filter(holds).length > cells.length / 2;

    if (mostly((cell) => /^[^\s@]+@\S+$/.test(cell))) {
      columns.email ??= index;
    } else if (mostly((cell) => readPlace(cell) !== null)) {
      const isShared = new Set(cells).size <= (cells.length + 1) / 2 && cells.length > 1;
      columns[isShared || mostly(namesBox) ? 'box' : 'rung'] ??= index;
    } else if (mostly((cell) => /\p{L}/u.test(cell))) {
      if (columns.first === index - 1) columns.last = index;
      else if ((columns.name ?? columns.first) === undefined)
        columns[mostly((cell) => !cell.includes(' ')) ? 'first' : 'name'] = index;
    }
  }
  return columns;
}
