import { createServerBilling } from '@league/app/adapters/serverBilling.ts';
import { APP_RETURN_LINK, createClient } from '@league/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const club = JSON.parse(process.env.CLUBS)[Platform.OS];
const billing = createServerBilling(
  createClient({ baseUrl: process.env.EXPO_PUBLIC_API_URL, getToken: () => club.admin.token }),
);

test.each([{ type: 'cancel' }, { type: 'dismiss' }, { type: 'success', url: APP_RETURN_LINK }])(
  'an unpaid checkout that ends in $type changes nothing',
  async (ending) => {
    openAuthSessionAsync.mockResolvedValue(ending);
    const before = await billing.restore(club.id);
    const plan = await billing.getPlan(club.id);

    expect(await billing.purchase(club.id, plan, new AbortController().signal)).toEqual(before);
    expect(openAuthSessionAsync).toHaveBeenCalledWith(expect.any(String), APP_RETURN_LINK, {
      preferEphemeralSession: true,
    });
  },
);
