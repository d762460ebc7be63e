import { arrangingOperations } from './arranging.ts';
import { ladderOperations } from './ladders.ts';
import { memberOperations } from './members.ts';
import { nightOperations } from './nights.ts';
import { officeOperations } from './office.ts';
import type { Operation } from './operation.ts';
import { periodOperations } from './periods.ts';
import { resultOperations } from './results.ts';

export const OPERATIONS: readonly Operation[] = [
  ...resultOperations,
  ...ladderOperations,
  ...memberOperations,
  ...arrangingOperations,
  ...periodOperations,
  ...nightOperations,
  ...officeOperations,
];
