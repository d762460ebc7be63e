import { api } from '@league/contract';
import { choose, openCheckout } from '@league/dev/actors/billing.ts';
import { accessCase } from '../accessCase.ts';
import { ADMINS, always, ANYONE } from '../answers.ts';
import { ofClub, type Scene } from '../scene.ts';

async function eventOfPayment({ world, club }: Scene): Promise<Buffer<ArrayBuffer>> {
  await choose(await openCheckout(club), 'pay');
  const data = { object: world.stripe.subscriptions[0] };
  return Buffer.from(
    JSON.stringify({ object: 'event', type: 'customer.subscription.updated', data }),
  );
}

export const cases = [
  accessCase(api.getPlan, ADMINS, ofClub),
  accessCase(api.startTrial, { ...ADMINS, expiredAdmin: 409 }, ofClub),
  accessCase(api.restoreSubscription, ADMINS, ofClub),
  accessCase(api.openCheckout, ADMINS, async ({ club: { id }, admin }) => {
    const { pricePence } = await admin.call(api.getPlan, { id });
    return { id, body: { pricePence, returnTo: 'app' } };
  }),
  accessCase(api.openPortal, ADMINS, async ({ club }) => {
    await openCheckout(club);
    return { id: club.id, body: { returnTo: 'app' } };
  }),
  accessCase(api.returnToApp, always(302), () => ({})),
  accessCase(api.receiveStripeWebhook, { about: 'signed', ...ANYONE }, async (scene) => {
    const body = await eventOfPayment(scene);
    return { body, headers: { 'Stripe-Signature': scene.world.stripe.sign(body.toString()) } };
  }),
  accessCase(api.receiveStripeWebhook, { about: 'unsigned', ...always(400) }, async (scene) => ({
    body: await eventOfPayment(scene),
  })),
];
