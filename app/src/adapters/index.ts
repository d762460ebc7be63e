import type { Ports } from '../ports';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { photoPicker } from './photoPicker';
import { push } from './push';
import { createCrashReporter } from './crashReports';
import { secureStorage } from './secureStorage';
import { createServerBilling } from './serverBilling';

export { API_URL } from './apiUrl';

export const devicePorts: Ports = {
  biometrics,
  camera,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  createBilling: createServerBilling,
  photoPicker,
  push,
  secureStorage,
};
