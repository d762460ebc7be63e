import type { Job } from '../../db/jobQueue.ts';
import { rollOverPeriods } from './rollOver.ts';

export const periodJobs: Job[] = [
  { name: 'roll-over-periods', cron: '*/15 * * * *', run: rollOverPeriods },
];
