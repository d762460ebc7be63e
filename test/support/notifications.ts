import type { Notification } from '@league/contract';
import type { Phone } from './phone.ts';

/** Makes this a phone that can have notifications, and has not yet been asked. */
export async function offerNotifications({ page }: Phone): Promise<void> {
  await page.evaluate(`localStorage.setItem('push.permission', 'askable')`);
  await page.reload();
}

export function pushTokenOf({ page }: Phone): Promise<string | null> {
  return page.evaluate(`localStorage.getItem('push.token')`);
}

export async function tapNotification(
  { page }: Phone,
  { data }: Pick<Notification, 'data'>,
  app: 'open' | 'closed',
): Promise<void> {
  await page.evaluate(`localStorage.setItem('push.tap', JSON.stringify(${JSON.stringify(data)}))`);
  if (app === 'open') await page.evaluate(`dispatchEvent(new Event('push.tap'))`);
  else await page.goto('/');
}
