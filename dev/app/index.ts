import { API_URL, devicePorts } from '@league/app/adapters/index.ts';
import { createApp } from '@league/app/createApp.tsx';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { crashReporter } from './crashReporter';
import { deniablePhotoPicker } from './deniablePhotoPicker';
import { createFakeBilling } from './fakeBilling';
import { standInBiometrics } from './standInBiometrics';
import { standInCamera } from './standInCamera';
import { standInPush } from './standInPush';

// A phone uses its own.
const standIns =
  Platform.OS === 'web'
    ? {
        biometrics: standInBiometrics,
        camera: standInCamera,
        photoPicker: deniablePhotoPicker,
        push: standInPush,
      }
    : {};

registerRootComponent(
  createApp(API_URL, {
    ...devicePorts,
    ...standIns,
    crashReporter,
    createBilling: (call) => createFakeBilling(devicePorts.createBilling(call)),
  }),
);
