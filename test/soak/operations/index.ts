import { ladderOperations } from './ladders.ts';
import { memberOperations } from './members.ts';
import type { Operation } from './operation.ts';
import { resultOperations } from './results.ts';

export const OPERATIONS: readonly Operation[] = [
  ...resultOperations,
  ...ladderOperations,
  ...memberOperations,
];
