import type { PaymentState, Plan } from '@league/contract';

export interface PaidSubscription {
  state: PaymentState;
  /** When the next payment is due, the missed one was due, or a cancelled subscription ends. */
  dueAt: string;
  pricePence: number;
}

export interface Checkout {
  customerId: string;
  clubId: string;
  plan: Pick<Plan, 'name' | 'currency' | 'pricePence' | 'interval'>;
  /** Nothing is charged before this, if it is still to come. */
  freeUntil: Date;
  returnUrl: string;
}

/** Takes money from clubs. Each club is one customer. */
export interface Payments {
  createCustomer: (club: { id: string; name: string }) => Promise<string>;
  /** The address of a page to pay on. By then, none given earlier to this customer can be paid. */
  openCheckout: (checkout: Checkout) => Promise<string>;
  /** The address of a page for changing the card and cancelling. */
  openPortal: (customerId: string, returnUrl: string) => Promise<string>;
  /** The subscription that is running now. */
  findSubscription: (customerId: string) => Promise<PaidSubscription | undefined>;
  /** The customer that a webhook is about, if any. It refuses one that is not properly signed. */
  readWebhook: (body: Buffer, signature: string) => string | undefined;
  /** Stops all charges for good. It is safe to repeat. */
  closeCustomer: (customerId: string) => Promise<void>;
}
