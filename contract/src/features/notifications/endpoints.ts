import { endpoint } from '../../endpoint.ts';
import { line, nothing, record } from '../../fields.ts';

export const registerDevice = endpoint({
  method: 'PUT',
  path: '/me/push-device',
  access: 'user',
  summary: 'Sends your notifications to this phone, for as long as this session lasts',
  body: record({
    token: line(200)
      .matches(/^Expo(nent)?PushToken\[[^\s\]]+\]$/, 'Must be an Expo push token')
      .required(),
  }),
  reply: nothing,
});
