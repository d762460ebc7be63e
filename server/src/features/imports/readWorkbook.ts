import { describeBytes, LIMITS, Refusal } from '@league/contract';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import type { Cells } from './readCells.ts';
import { unreadable } from './refusals.ts';

/** Deflate shrinks a thousandfold at best, so one step unpacks to about a megabyte at most. */
const STEP_BYTES = 1024;
const LAST_ROW_IN_EXCEL = 1_048_576;
const MOST_SHEETS = 4;
const MOST_CELLS = 2_000_000;

export async function readWorkbook(file: Buffer): Promise<Cells> {
  try {
    const parts = unpack(file);
    for (const part of parts.values()) refuseSprawl(part.toString());
    // Packed again, so that the reader sees only what has been measured.
    const workbook = Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
    const count = [...parts.keys()].filter((name) => /worksheets\/[^/]+\.xml$/.test(name)).length;
    const sheets = [];
    for (let number = 1; number <= Math.min(count, MOST_SHEETS); number += 1) {
      const rows = await readSheet(workbook, number);
      sheets.push(rows.map((row) => row.map((cell) => String(cell ?? ''))));
    }
    const index = findList(sheets);
    return {
      rows: sheets[index] ?? [],
      notes: count > 1 ? [`Only sheet ${index + 1} of ${count} was read.`] : [],
    };
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}

/** The first sheet with a good share of the rows, which passes over a cover or a page of notes. */
function findList(sheets: string[][][]): number {
  const sizes = sheets.map((rows) => rows.filter((row) => row.some(Boolean)).length);
  return sizes.findIndex((size) => size > Math.max(...sizes) / 2);
}

/** Counts the bytes as they come out, because a zip file can understate its sizes. */
function unpack(file: Buffer): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let unpacked = 0;
  const unzip = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(part.name, Buffer.concat(chunks));
    };
    part.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < file.length; start += STEP_BYTES) {
    const end = start + STEP_BYTES;
    unzip.push(file.subarray(start, end), end >= file.length);
    if (unpacked > LIMITS.importUnpackedBytes) {
      const limit = describeBytes(LIMITS.importUnpackedBytes);
      throw new Refusal('tooLarge', `That workbook is too large. The limit is ${limit} unpacked`);
    }
  }
  return parts;
}

/** The reader fills in every cell up to the furthest, so one stray value could take all memory. */
function refuseSprawl(xml: string): void {
  let [row, column, lastRow, lastColumn] = [0, 0, 0, 0];
  for (const [tag, kind] of xml.matchAll(/<(?:[^\s<>:]+:)?(row|c)(?=[\s/>])[^<]*/g)) {
    const address = /[\s:]r\s*=\s*["']([^"']*)/.exec(tag)?.[1];
    if (address !== undefined && !/^[A-Z]{0,3}\d+$/.test(address)) throw unreadable();
    if (kind === 'row') [row, column] = [Number(address ?? row + 1), 0];
    else column = address ? columnOf(address) : column + 1;
    if (kind === 'c' && !tag.trimEnd().endsWith('/>'))
      [lastRow, lastColumn] = [Math.max(lastRow, row), Math.max(lastColumn, column)];

    if (!(row <= LAST_ROW_IN_EXCEL && lastRow * lastColumn <= MOST_CELLS)) {
      throw new Refusal(
        'tooLarge',
        `A sheet can span ${MOST_CELLS.toLocaleString('en-GB')} cells. Copy the members to a new workbook`,
      );
    }
  }
}

/** 28 for "AB7". */
function columnOf(address: string): number {
  const letters = address.match(/[A-Z]/g) ?? [];
  return letters.reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0);
}
