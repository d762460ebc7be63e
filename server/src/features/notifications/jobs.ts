import type { Job } from '../../db/jobQueue.ts';
import { deliver, type Dispatch } from './deliver.ts';
import { checkReceipts } from './receipts.ts';

export const sendNotification: Job<Dispatch> = { name: 'send-notification', run: deliver };

const checkPushReceipts: Job = {
  name: 'check-push-receipts',
  cron: '*/15 * * * *',
  run: checkReceipts,
};

export const notificationJobs = [sendNotification, checkPushReceipts];
