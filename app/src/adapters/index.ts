import type { Ports } from '../ports';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { createServerBilling } from './serverBilling';

export const devicePorts: Ports = {
  biometrics,
  camera,
  createBilling: createServerBilling,
  push,
  secureStorage,
};
