import { endpoint } from '../../endpoint.ts';

export const getAppleAppLinks = endpoint({
  method: 'GET',
  path: '/.well-known/apple-app-site-association',
  access: 'public',
  summary: 'Lets iOS open invite links in the app',
  produces: 'application/json',
});

export const getAndroidAppLinks = endpoint({
  method: 'GET',
  path: '/.well-known/assetlinks.json',
  access: 'public',
  summary: 'Lets Android open invite links in the app',
  produces: 'application/json',
});
