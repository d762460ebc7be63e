import type { Job } from '../../db/jobQueue.ts';
import { confirmOverdueResults } from './autoConfirm.ts';

export const resultJobs: Job[] = [
  { name: 'confirm-overdue-results', cron: '* * * * *', run: confirmOverdueResults },
];
