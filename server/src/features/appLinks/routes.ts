import { api, Refusal } from '@league/contract';
import { route } from '../../http/route.ts';

export const appLinkRoutes = [
  route(api.getAppleAppLinks, ({ settings: { APP_ID, APPLE_TEAM_ID } }) => {
    if (!APP_ID || !APPLE_TEAM_ID) throw new Refusal('notFound', 'This server has no iOS app');
    const app = { appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/join/*' }] };
    return { applinks: { details: [app] }, webcredentials: { apps: app.appIDs } };
  }),

  route(api.getAndroidAppLinks, ({ settings: { APP_ID, ANDROID_CERT_FINGERPRINTS } }) => {
    if (!APP_ID || !ANDROID_CERT_FINGERPRINTS) {
      throw new Refusal('notFound', 'This server has no Android app');
    }
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.split(','),
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }),
];
