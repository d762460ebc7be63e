import type { api, Reply } from '@league/contract';

export type AdminSummary = NonNullable<Reply<typeof api.getHome>['admin']>;

export function countAdminTasks(summary: AdminSummary): number {
  const { applicants, entryRequests, periods, disputes, photos } = summary;
  return applicants + entryRequests + periods.length + disputes + photos;
}
