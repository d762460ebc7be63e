import { afterAll, inject } from 'vitest';
import { startWorld, type World, type WorldOptions } from './world.ts';

/** One world for a test file. Its tests keep apart by each making their own club. */
export async function worldForFile(options?: WorldOptions): Promise<World> {
  const world = await startWorld({ template: inject('template'), ...options });
  afterAll(world.close);
  return world;
}
