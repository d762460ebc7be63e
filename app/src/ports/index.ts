import type { Client } from '@league/contract';
import type { Billing } from './billing';
import type { SecureStorage } from './secureStorage';

/** All that is outside us. An entry point hands these in. */
export interface Ports {
  createBilling: (call: Client) => Billing;
  secureStorage: SecureStorage;
}
