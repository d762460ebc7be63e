import { availableParallelism } from 'node:os';

/** Each worker's server holds up to 15 connections, and PostgreSQL allows 100 by default. */
export const WORKERS = Math.min(availableParallelism() + 1, 4);
