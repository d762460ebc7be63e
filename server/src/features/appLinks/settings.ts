import { string } from 'yup';

const FINGERPRINT = '[0-9A-F]{2}(:[0-9A-F]{2}){31}';

/** Which phone apps may open our links. Without these, a link opens in the browser. */
export const appLinkSettings = {
  APP_ID: string().matches(/^[a-z][\w-]*(\.[\w-]+)+$/i, 'must look like com.example.league'),
  APPLE_TEAM_ID: string().matches(/^[A-Z0-9]{10}$/, 'must look like A1B2C3D4E5'),
  ANDROID_CERT_FINGERPRINTS: string()
    .transform((text: string) => text.replaceAll(' ', '').toUpperCase())
    .matches(
      new RegExp(`^${FINGERPRINT}(,${FINGERPRINT})*$`),
      'must be SHA-256 fingerprints like 14:6D:…:E5, with commas between them',
    ),
};
