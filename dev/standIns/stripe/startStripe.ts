import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { api } from '@league/contract';
import { createStripePayments } from '@league/server/adapters/stripe/stripePayments.ts';
import type { Clock } from '@league/server/ports/clock.ts';
import type { Payments } from '@league/server/ports/payments.ts';
import { apiRoutes } from './apiRoutes.ts';
import { readCall, refuse } from './exchange.ts';
import { createLedger, newId, type Ledger, type Subscription } from './ledger.ts';
import { pageRoutes } from './pageRoutes.ts';

export interface StripeStandIn extends Ledger {
  /** The real adapter, pointed here. */
  payments: Payments;
  /** The server that webhooks go to. While there is none, they are lost. */
  serverUrl?: string;
  /** Sees each answer before it is sent, to hold it up or give another. */
  intercept?: (route: string) => Promise<Response | undefined>;
  /** The `Stripe-Signature` of a webhook that is sent now. */
  sign: (body: string) => string;
  sendWebhook: (subscription: Subscription) => Promise<Response | undefined>;
  close: () => Promise<void>;
}

/** A small local Stripe: its API, its hosted pages and its signed webhooks. */
export async function startStripe(clock: Clock, host = '127.0.0.1'): Promise<StripeStandIn> {
  const ledger = createLedger(clock);
  const webhookSecret = newId('whsec');
  const routes = { ...apiRoutes(ledger), ...pageRoutes(ledger, sendWebhook) };
  const server = createServer((request, response) => {
    answer(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, host), 'listening');
  const { port } = server.address() as AddressInfo;

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const call = await readCall(request, `http://${host}:${port}`);
    const usual = (await routes[call.route]?.(call)) ?? refuse(404, 'No such address');
    const reply = (await stripe.intercept?.(call.route)) ?? usual;
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
  }

  function sign(body: string): string {
    const sentAt = Math.floor(Date.now() / 1000);
    const signature = createHmac('sha256', webhookSecret).update(`${sentAt}.${body}`).digest('hex');
    return `t=${sentAt},v1=${signature}`;
  }

  async function sendWebhook(object: Subscription): Promise<Response | undefined> {
    if (!stripe.serverUrl) return undefined;
    const type = 'customer.subscription.updated';
    const body = JSON.stringify(
      { id: newId('evt'), object: 'event', type, data: { object } },
      null,
      2,
    );
    return fetch(stripe.serverUrl + api.receiveStripeWebhook.path, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Stripe-Signature': sign(body),
      },
      body,
    });
  }

  const address = { host, port, protocol: 'http' } as const;
  const stripe: StripeStandIn = {
    ...ledger,
    payments: createStripePayments({ secretKey: newId('key'), webhookSecret, address }, clock),
    sign,
    sendWebhook,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return stripe;
}
