import Papa from 'papaparse';
import { Refusal } from '@league/contract';
import { decode } from './decode.ts';
import { readWorkbook } from './readWorkbook.ts';
import { unreadable } from './refusals.ts';

export interface Cells {
  rows: string[][];
  notes: string[];
}

const ZIP_MARK = Buffer.from([0x50, 0x4b, 3, 4]);
const SEPARATORS = ['\t', ';', '|', ','];

/** A file's cells as text. What it holds decides how it is read, since a name can mislead. */
export async function readCells(file: Buffer, timeZone: string): Promise<Cells> {
  if (file.subarray(0, ZIP_MARK.length).equals(ZIP_MARK)) return readWorkbook(file);

  const text = decode(file, timeZone).replace(/\r\n?/g, '\n');
  if (text.includes('\0') || text.startsWith('%PDF')) throw unreadable();
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: separatorOf, newline: '\n' });
  if (errors[0]) {
    const line = (errors[0].row ?? 0) + 1;
    throw Refusal.ofField('file', `Row ${line} has a stray quotation mark. Remove it`);
  }
  return { rows: data, notes: [] };
}

/** The one on the most lines. Papa Parse's own guess is thrown by a title row. */
function separatorOf(text: string): string {
  const lines = text.replace(/"[^"\n]*"/g, '').split('\n');
  const counts = SEPARATORS.map((mark) => lines.filter((line) => line.includes(mark)).length);
  return SEPARATORS[counts.indexOf(Math.max(...counts))] ?? ',';
}
