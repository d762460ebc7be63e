import type { ContactWay } from '@league/contract';

export interface ContactTables {
  /** By membership, because someone may trust one of their clubs with it and not another. */
  sharedNumbers: { memberId: string; userId: string; number: string; ways: ContactWay[] };
}
