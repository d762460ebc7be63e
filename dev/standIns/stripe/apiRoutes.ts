import { refuse, type Routes } from './exchange.ts';
import { newId, trialEndOf, uncancelledOf, type Ledger, type Session } from './ledger.ts';

const SHORTEST_TRIAL_SECONDS = 48 * 60 * 60;

const listOf = (data: object[]): Response =>
  Response.json({ object: 'list', data, has_more: false });
const missing = (): Response => refuse(404, 'No such object', 'resource_missing');

/** The part of Stripe's API that the server calls. */
export function apiRoutes(ledger: Ledger): Routes {
  const { sessions, subscriptions, deletedCustomers } = ledger;
  return {
    'POST /v1/customers': () => Response.json({ id: newId('cus') }),

    'DELETE /v1/customers/:id'({ id }) {
      if (deletedCustomers.has(id)) return missing();
      deletedCustomers.add(id);
      for (const subscription of uncancelledOf(ledger, id)) subscription.status = 'canceled';
      return Response.json({ id, deleted: true });
    },

    'POST /v1/checkout/sessions'({ params, origin }) {
      const { customer } = params;
      if (!customer || deletedCustomers.has(customer)) return missing();
      if ((trialEndOf(params) ?? Infinity) < ledger.nowSeconds() + SHORTEST_TRIAL_SECONDS)
        return refuse(400, 'trial_end must be 48 hours or more from now');
      const id = newId('cs');
      const session: Session = { id, customer, status: 'open', url: `${origin}/pay/${id}`, params };
      sessions.unshift(session);
      return Response.json(session);
    },

    'GET /v1/checkout/sessions': ({ params: { customer, status } }) =>
      listOf(sessions.filter((each) => each.customer === customer && each.status === status)),

    'GET /v1/checkout/sessions/:id'({ id }) {
      const session = sessions.find((each) => each.id === id);
      return session ? Response.json(session) : missing();
    },

    'POST /v1/checkout/sessions/:id/expire'({ id }) {
      const session = sessions.find((each) => each.id === id);
      if (session?.status !== 'open') return refuse(400, 'Only an open session can be expired');
      session.status = 'expired';
      return Response.json(session);
    },

    'GET /v1/subscriptions': ({ params }) => listOf(uncancelledOf(ledger, params.customer)),

    'DELETE /v1/subscriptions/:id'({ id }) {
      const subscription = subscriptions.find((each) => each.id === id);
      if (!subscription) return missing();
      subscription.status = 'canceled';
      return Response.json(subscription);
    },

    'POST /v1/billing_portal/sessions': ({ params: { customer = '', return_url = '' }, origin }) =>
      Response.json({ url: `${origin}/portal/${customer}?back=${encodeURIComponent(return_url)}` }),
  };
}
