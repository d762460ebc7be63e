import { seededRandom } from '@league/dev/actors/index.ts';
import * as fc from 'fast-check';

export const SEED = Number(process.env.SEED ?? 2027);

const POOL = { seed: SEED, numRuns: 2000 };

export const ANY_JSON: unknown[] = await fc.sample(fc.jsonValue({ maxDepth: 3 }), POOL);
export const ANY_TEXT: string[] = await fc.sample(fc.string({ unit: 'binary' }), POOL);

/** One value from each of `pools`. */
export function pickFrom<Value>(pools: Value[][], seed: number): Value[] {
  const random = seededRandom(seed);
  return pools.map((pool) => pool[Math.floor(random() * pool.length)] as Value);
}

export function pickSome<Value>(count: number, pool: Value[], seed: number): Value[] {
  return pickFrom(Array<Value[]>(count).fill(pool), seed);
}
