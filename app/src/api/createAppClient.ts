import { createClient, Refusal, type Client } from '@league/contract';
import type { SessionStore } from '../features/accounts/sessionStore';
import { useConnection } from '../offline/connection';

// With one bar of signal a request can hang for minutes without ever failing.
const TIMEOUT_MS = 15_000;

/** The contract's client, which also notices a lost connection and a session that has ended. */
export function createAppClient(baseUrl: string, session: SessionStore): Client {
  const getToken = (): string | null => session.getState().token;
  const call = createClient({ baseUrl, getToken });

  return async (endpoint, input, options) => {
    const token = getToken();
    try {
      const reply = await call(endpoint, input, {
        signal: options?.signal ?? AbortSignal.timeout(TIMEOUT_MS),
      });
      useConnection.setState({ isReachable: true });
      return reply;
    } catch (failure) {
      const isRefusal = failure instanceof Refusal;
      if (!options?.signal?.aborted) useConnection.setState({ isReachable: isRefusal });
      if (isRefusal && failure.code === 'signedOut' && token === getToken())
        session.getState().end();
      throw failure;
    }
  };
}
