import type { Client } from '@league/contract';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { PhotoPicker } from './photoPicker';
import type { Push } from './push';
import type { CrashReporter } from './crashReporter';
import type { SecureStorage } from './secureStorage';

/** All that is outside us. An entry point hands these in. */
export interface Ports {
  biometrics: Biometrics;
  camera: Camera;
  crashReporter?: CrashReporter;
  createBilling: (call: Client) => Billing;
  photoPicker: PhotoPicker;
  push: Push;
  secureStorage: SecureStorage;
}
