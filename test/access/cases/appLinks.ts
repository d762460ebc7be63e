import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { ANYONE } from '../answers.ts';
import type { Scene } from '../scene.ts';

function withPhoneApps({ world }: Scene): object {
  Object.assign(world.server.context().settings, {
    APP_ID: 'com.example.league',
    APPLE_TEAM_ID: 'A1B2C3D4E5',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
  });
  return {};
}

export const cases = [
  accessCase(api.getAppleAppLinks, ANYONE, withPhoneApps),
  accessCase(api.getAndroidAppLinks, ANYONE, withPhoneApps),
];
