import { api } from '@league/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CACHE_CHARACTERS, fitCache, KEPT_FOR_MS } from './fitCache';

const NOW = Date.UTC(2027, 0, 9);

const read = ({ path }, size, age) => ({
  queryKey: [path],
  state: { data: 'x'.repeat(size), dataUpdatedAt: NOW - age },
});
const store = (queries) => fitCache({ timestamp: NOW, buster: '', clientState: { queries } });
const kept = (queries) => JSON.parse(store(queries)).clientState.queries;

test('however much has been read, the stored cache fits and still has Home', async () => {
  await fc.assert(
    fc.property(fc.array(fc.nat(CACHE_CHARACTERS)), (sizes) => {
      const json = store([
        ...sizes.map((size) => read(api.listHistory, size, 0)),
        read(api.getHome, 30_000, 1000),
      ]);
      return json.length <= CACHE_CHARACTERS && json.includes(api.getHome.path);
    }),
  );
});

test('of two reads that are needed alike, the older gives way', () => {
  const reads = [2, 1].map((age) => read(api.getTable, CACHE_CHARACTERS / 2, age));
  expect(kept(reads).map(({ state }) => NOW - state.dataUpdatedAt)).toEqual([1]);
});

test('a read is dropped after three weeks without a refresh', () => {
  expect(kept([read(api.getTable, 1, KEPT_FOR_MS + 1)])).toEqual([]);
});
