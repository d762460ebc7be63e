import type { Notification } from '@league/contract';
import { anyOf } from '../../db/expressions.ts';
import type { Job } from '../../db/jobQueue.ts';

export type Audience = { memberIds: readonly string[] } | { role: 'admin' };

/** Devices are looked up on sending, so someone who has left or signed out since gets nothing. */
export const sendNotification: Job<{ audience: Audience; notification: Notification }> = {
  name: 'send-notification',
  async run({ db, ports, now }, { audience, notification }) {
    const devices = await db
      .selectFrom('memberships as m')
      .innerJoin('sessions as s', 's.userId', 'm.userId')
      .innerJoin('pushDevices as d', 'd.sessionId', 's.id')
      .select('d.token')
      .where('m.clubId', '=', notification.data.clubId)
      .where('m.status', '=', 'active')
      .where('s.expiresAt', '>', now.toISOString())
      .where((is) =>
        'role' in audience
          ? is('m.role', '=', audience.role)
          : is('m.id', '=', anyOf(audience.memberIds)),
      )
      .execute();
    await ports.notifier.send(
      devices.map(({ token }) => token),
      notification,
    );
  },
};

export const notificationJobs = [sendNotification];
