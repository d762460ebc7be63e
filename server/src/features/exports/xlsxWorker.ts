import { parentPort, workerData } from 'node:worker_threads';
import writeXlsxFile from 'write-excel-file/node';
import { plain, type Sheet } from './sheet.ts';

const { title, headings, rows } = workerData as Sheet;

const header = headings.map((value) => ({ value, fontWeight: 'bold' as const }));
const columns = headings.map((heading, index) => {
  const lengths = rows.map((row) => String(plain(row[index] ?? '')).length);
  return { width: 2 + lengths.reduce((a, b) => Math.max(a, b), heading.length) };
});
const look = { sheet: title, columns, stickyRowsCount: 1, dateFormat: 'd mmm yyyy' };

// Text is stored as text, which a spreadsheet never runs.
parentPort?.postMessage(await writeXlsxFile([header, ...rows], look).toBuffer());
