import type { Absentee } from '@league/contract';
import type { Generated } from 'kysely';

export interface PeriodTables {
  absentees: {
    id: Generated<string>;
    clubId: string;
    competitionId: string;
    memberIds: string[];
    reason: Absentee['reason'];
    box: number;
    sitsOutNext: Generated<boolean>;
  };
}
