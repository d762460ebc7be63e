import { seededRandom, type Random } from '@league/dev/actors/index.ts';

export interface Chance {
  random: Random;
  below: (limit: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
  /** Up to `count` different items, in any order. */
  some: <Item>(items: readonly Item[], count: number) => Item[];
}

export function createChance(seed: number): Chance {
  const random = seededRandom(seed);
  const below = (limit: number): number => Math.floor(random() * limit);
  return {
    random,
    below,
    pick(items) {
      const item = items[below(items.length)];
      if (item === undefined) throw new Error('There is nothing to pick from');
      return item;
    },
    some(items, count) {
      const left = [...items];
      return Array.from({ length: count }).flatMap(() => left.splice(below(left.length), 1));
    },
  };
}
