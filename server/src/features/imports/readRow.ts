import { displayName, fields, type ImportRow } from '@league/contract';
import { ValidationError } from 'yup';
import type { Columns } from './columns.ts';
import { namesNoPlace, readBox, readPlace } from './places.ts';

/** One person of a list. Each step of planning an import fills in more. */
export interface Listed extends Omit<ImportRow, 'place'> {
  box: number | null;
  rung: number | null;
  /** The list says that they have no box, which is more than leaving it blank. */
  isUnplaced: boolean;
  /** The membership that is theirs already. */
  memberId?: string;
}

const NAME = displayName();
const EMAIL = fields.email().nullable();

const NOTHING = /^([-–—?]*|n\/?a|none|null|tb[acd]|no e-?mail)$/i;
const FURTHER_EMAILS = /^([^@]+@[^ ,;/]+)[ ,;/].*@.*/;
const NUMBERING = /^(\d{1,4})(?:[.)] ?| )/;
const TITLE =
  /^#|^sep=|:|\d{4}|^(\S+ ){7}|\b(club|league|ladder|boxes|members|players|list|page \d)\b/i;
const TOTAL = /^(grand |sub)?totals?\b/i;

export function readRow(cells: string[], line: number, columns: Columns, box = ''): Listed {
  const cell = (index = -1): string => cells[index] ?? '';
  const optional = (index?: number): string => cell(index).replace(NOTHING, '');
  const place = (given: string): string => (namesNoPlace(given) ? '' : given);

  // A typed list has it all in one cell: "3. Sam Lee <sam@example.com>".
  const words = fullName(cell(columns.name), cell(columns.first), cell(columns.last)).split(' ');
  const typedEmail = words.find((word) => word.indexOf('@') > 1);
  const typedName = words.filter((word) => word !== typedEmail).join(' ');
  const email = optional(columns.email).replace(FURTHER_EMAILS, '$1') || typedEmail;
  const places = {
    box: place(optional(columns.box) || box),
    rung: place(optional(columns.rung)) || (NUMBERING.exec(typedName)?.[1] ?? ''),
  };

  const row = {
    line,
    name: firstNameFirst(typedName.replace(NUMBERING, '').replace(/ [-–]$|^\*+| ?\*+$/g, '')),
    email: email?.replace(/^mailto:|[<>()]/gi, '').toLowerCase() ?? null,
    box: readBox(places.box),
    rung: readPlace(places.rung),
    isUnplaced: namesNoPlace(optional(columns.box) || box),
  };
  const [firstCell = '', secondCell] = cells.filter(Boolean);
  const isStrayNote = !row.name && !secondCell;
  if (TOTAL.test(firstCell) || (!email && (isTitle(cells) || isStrayNote)))
    return { ...row, name: firstCell, fate: 'skip', remark: "This doesn't look like a person" };

  const unread = (['box', 'rung'] as const).find((kind) => places[kind] && row[kind] === null);
  const fault =
    faultIn(row) ?? (unread && `"${places[unread]}" isn't a ${unread}. Use a number, like 3`);
  return { ...row, fate: fault ? 'fault' : 'add', remark: fault ?? null };
}

export function isTitle(cells: string[]): boolean {
  const [first = '', ...others] = cells.filter(Boolean);
  return others.length === 0 && TITLE.test(first);
}

/** "Lee, Sam" is Sam Lee. "Sam Lee, Jr" stays as it is. */
export function firstNameFirst(name: string): string {
  return name.replace(/^([^,]+), ?(?![js]n?r\.?$)([^, ][^,]*)$/i, '$2 $1');
}

export function isImported({ fate }: Listed): boolean {
  return fate === 'add' || fate === 'known';
}

export function decide(row: Listed, fate: Listed['fate'], remark: string | null): void {
  Object.assign(row, { fate, remark });
}

/** Beside a surname, a column headed "Name" may hold the first name or the whole. */
function fullName(name: string, first: string, last: string): string {
  if (name && (first || name.split(' ').length > 1) && name.includes(last)) return name;
  return `${first || name} ${last}`.trim();
}

function faultIn({ name, email }: Pick<Listed, 'name' | 'email'>): string | undefined {
  if (!name) return 'The name is missing';
  const isEmailSound: boolean = EMAIL.isValidSync(email);
  if (email && !isEmailSound) return `"${email}" isn't an email address`;
  try {
    NAME.validateSync(name);
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) return `Check the name. ${error.message}`;
    throw error;
  }
}
