import type { Generated } from 'kysely';

export interface WallTables {
  /** The code is kept as it is, like an invite's, so that an admin can see the link again. */
  wallLinks: { id: Generated<string>; clubId: string; competitionId: string; code: string };
}
