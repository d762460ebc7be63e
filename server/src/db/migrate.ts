import { readdir } from 'node:fs/promises';
import { Migrator, type Migration } from 'kysely/migration';
import type { Db } from './connect.ts';

const FOLDER = new URL('migrations/', import.meta.url);

/** Applies what is new in `migrations/`. Kysely holds a lock, so servers may start together. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('A migration failed, and none was applied', { cause: error });
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(FOLDER)) {
    if (!file.endsWith('.ts')) continue;
    migrations[file.slice(0, -'.ts'.length)] = (await import(
      new URL(file, FOLDER).href
    )) as Migration;
  }
  return migrations;
}
