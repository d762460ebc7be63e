import type { Billing } from '@league/app/ports/billing.ts';

declare global {
  /** Set by a journey, or in the browser's console. */
  var fakeBilling: 'slow' | 'failing' | 'notForSale' | undefined;
}

/** Billing that can be told to hang, to fail or to sell nothing. Otherwise it passes calls on. */
export function createFakeBilling(real: Billing): Billing {
  function faked<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) => {
      if (globalThis.fakeBilling === 'slow') return new Promise(() => undefined);
      if (globalThis.fakeBilling === 'failing') return Promise.reject(new Error('Billing is down'));
      return call(...args);
    };
  }

  return {
    maySell: real.maySell && globalThis.fakeBilling !== 'notForSale',
    getPlan: faked(real.getPlan),
    purchase: faked(real.purchase),
    restore: faked(real.restore),
    manage: faked(real.manage),
  };
}
