import { namePrice } from '@league/contract';
import type { Routes } from './exchange.ts';
import { completeSession, priceOf, uncancelledOf } from './ledger.ts';
import type { Ledger, Session, Subscription } from './ledger.ts';

const STYLE = `
  body { font: 16px/1.5 system-ui; max-width: 24rem; margin: 3rem auto; padding: 0 1rem }
  button { display: block; width: 100%; min-height: 3rem; margin: 0.75rem 0; font: inherit }`;

/** Pages in place of Checkout and the customer portal. They take no card and move no money. */
export function pageRoutes(
  ledger: Ledger,
  announce: (subscription: Subscription) => Promise<unknown>,
): Routes {
  const findOpen = (id: string): Session | undefined =>
    ledger.sessions.find((each) => each.id === id && each.status === 'open');

  return {
    'GET /pay/:id': ({ id }) => checkoutPage(findOpen(id)),

    async 'POST /pay/:id'({ id, params: { choice } }) {
      const session = findOpen(id);
      if (!session || choice === 'decline') return checkoutPage(session, 'Your card was declined.');
      if (choice !== 'pay') return Response.redirect(session.params.cancel_url ?? '', 303);
      await announce(completeSession(ledger, session));
      return Response.redirect(session.params.success_url ?? '', 303);
    },

    'GET /portal/:id': () =>
      page('Test billing portal', [], { cancel: 'Cancel subscription', back: 'Go back' }),

    async 'POST /portal/:id'({ id, params: { choice, back = '' } }) {
      const [subscription] = uncancelledOf(ledger, id);
      if (subscription && choice === 'cancel') {
        subscription.cancel_at = subscription.items.data[0].current_period_end;
        await announce(subscription);
      }
      return Response.redirect(back, 303);
    },
  };
}

function checkoutPage(session: Session | undefined, note = 'No money is taken.'): Response {
  if (!session) return page('This checkout has closed', [], {});
  return page('Test checkout', [`${namePrice(priceOf(session))} a month`, note], {
    pay: 'Pay',
    decline: 'Try a declined card',
    back: 'Go back',
  });
}

function page(title: string, lines: string[], choices: Record<string, string>): Response {
  const buttons = Object.entries(choices).map(
    ([value, label]) => `<button name="choice" value="${value}">${label}</button>`,
  );
  const html = `<!doctype html><html lang="en"><title>${title}</title>
    <meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
    <style>${STYLE}</style>
    <h1>${title}</h1>${lines.map((line) => `<p>${line}</p>`).join('')}
    <form method="post">${buttons.join('')}</form></html>`;
  return new Response(html, { headers: { 'Content-Type': 'text/html; charset=utf-8' } });
}
