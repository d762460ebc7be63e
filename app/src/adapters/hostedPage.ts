import { APP_RETURN_LINK, type ReturnPlace } from '@league/contract';
import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_PLACE: ReturnPlace = 'app';

/** Shows a page of the payment service's, and resolves when the person is back. */
export async function visitHostedPage(url: string): Promise<void> {
  // Unless the session is private, iOS first asks for leave to "sign in".
  await openAuthSessionAsync(url, APP_RETURN_LINK, { preferEphemeralSession: true });
}
