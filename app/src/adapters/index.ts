import type { Ports } from '../ports';
import { secureStorage } from './secureStorage';
import { createServerBilling } from './serverBilling';

export const devicePorts: Ports = {
  createBilling: createServerBilling,
  secureStorage,
};
