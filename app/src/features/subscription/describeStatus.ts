import { isSubscribed, lastDayOf, type Club, type Plan } from '@league/contract';
import { dayIn } from '@league/rules';
import { nameFullDay, type NoticeProps } from '../../ui';

export function describeStatus(club: Club, payment: Plan['payment'] = null): NoticeProps {
  const { subscriptionStatus, subscriptionUntil, timeZone } = club;
  if (!subscriptionUntil) return { title: 'No subscription yet' };
  const until = nameFullDay(lastDayOf(subscriptionUntil, timeZone));
  if (!isSubscribed(club)) {
    const cause = payment?.state === 'overdue' ? 'The last payment failed. ' : '';
    return {
      tone: 'warning',
      title: `Subscription ended on ${until}`,
      detail: `${cause}Everything is kept, and members can still read it.`,
    };
  }
  if (!payment) {
    const status = subscriptionStatus === 'trialing' ? 'Free trial' : 'Active';
    return { tone: 'good', title: `${status} until ${until}` };
  }

  const due = nameFullDay(dayIn(timeZone, new Date(payment.dueAt)));
  switch (payment.state) {
    case 'starting':
      return { tone: 'good', title: 'Subscribed', detail: `Your first payment is on ${due}.` };
    case 'renewing':
      return { tone: 'good', title: 'Subscribed', detail: `Your next payment is on ${due}.` };
    case 'cancelled':
      return { title: 'Cancelled', detail: `The club stays active until ${until}.` };
    case 'overdue':
      return {
        tone: 'warning',
        title: 'The last payment failed',
        detail: `Unless it is paid, the club becomes read-only on ${until}.`,
      };
  }
}
