import { api } from '@league/contract';
import type { StagedClub } from './clubs.ts';

/** The address of a checkout for the plan as the club's admin sees it. */
export async function openCheckout({ id, admin }: StagedClub): Promise<string> {
  const { pricePence } = await admin.call(api.getPlan, { id });
  return (await admin.call(api.openCheckout, { id, body: { pricePence, returnTo: 'browser' } }))
    .url;
}

/** Presses a button on one of the payment stand-in's pages. */
export async function choose(url: string, choice: 'pay' | 'decline' | 'cancel'): Promise<void> {
  await fetch(url, { method: 'POST', body: new URLSearchParams({ choice }), redirect: 'manual' });
}
