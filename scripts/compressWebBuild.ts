// Writes a .br and a .gz beside each large file of the browser build, for the server to choose from.
import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const BUILD = join(import.meta.dirname, '../app/dist');
const COMPRESSIBLE = ['_expo/static/js/web/*.js', '_expo/static/css/*.css', 'assets/**/*.ttf'];
// The two levels above this are many times slower, for little gain.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

for await (const name of glob(COMPRESSIBLE, { cwd: BUILD })) {
  const path = join(BUILD, name);
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, brotliCompressSync(bytes, BROTLI));
  await writeFile(`${path}.gz`, gzipSync(bytes));
}
