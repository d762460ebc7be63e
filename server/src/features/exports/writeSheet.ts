import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { ExportFormat } from '@league/contract';
import Papa from 'papaparse';
import { plain, type Sheet } from './sheet.ts';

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

let lastWorkbook: Promise<unknown> = Promise.resolve();

/** A long one takes seconds, so it is written in a thread. They take turns, which bounds memory. */
function writeXlsx(sheet: Sheet): Promise<Buffer> {
  const written = Promise.allSettled([lastWorkbook]).then(async () => {
    const worker = new Worker(new URL('xlsxWorker.ts', import.meta.url), { workerData: sheet });
    const [bytes] = (await once(worker, 'message')) as [Uint8Array];
    return Buffer.from(bytes);
  });
  lastWorkbook = written;
  return written;
}
