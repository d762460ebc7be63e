import { api, createClient, type Client, type NewSession } from '@league/contract';
import type { StandIns } from '../standIns/index.ts';

export const PASSWORD = 'drop-shot-winner';

/** A running server, and the stand-ins that it was given. */
export interface Stage extends StandIns {
  url: string;
}

/** A signed-in person, who acts through the API as the app would. */
export interface Actor {
  name: string;
  email: string;
  userId: string;
  token: string;
  call: Client;
}

/** A client that also holds each reply to its schema in the contract. */
export function clientFor({ url }: Pick<Stage, 'url'>, token: string | null = null): Client {
  const call = createClient({ baseUrl: url, getToken: () => token });
  return async (endpoint, input, options) => {
    const reply = await call(endpoint, input, options);
    endpoint.reply?.validateSync(reply, { strict: true });
    return reply;
  };
}

/** "Asha Patel" has asha.patel@example.com. */
export function emailOf(name: string): string {
  return `${name
    .normalize('NFD')
    .toLowerCase()
    .replaceAll(' ', '.')
    .replace(/[^\w.]/g, '')}@example.com`;
}

export async function takeCode({ mailer }: Pick<Stage, 'mailer'>, email: string): Promise<string> {
  const { subject } = await mailer.take(email);
  const code = /^\d+/.exec(subject)?.[0];
  if (!code) throw new Error(`Expected a code, and got "${subject}"`);
  return code;
}

export async function signUp(
  stage: Pick<Stage, 'url' | 'mailer'>,
  name: string,
  email = emailOf(name),
): Promise<Actor> {
  const visitor = clientFor(stage);
  const { codeId } = await visitor(api.signUp, {
    body: { displayName: name, email, password: PASSWORD },
  });
  return toActor(
    stage,
    await visitor(api.enterCode, { body: { codeId, code: await takeCode(stage, email) } }),
  );
}

export async function signIn(
  stage: Pick<Stage, 'url'>,
  email: string,
  password = PASSWORD,
): Promise<Actor> {
  return toActor(stage, await clientFor(stage)(api.signIn, { body: { email, password } }));
}

export function toActor(
  stage: Pick<Stage, 'url'>,
  { token, account: { user } }: NewSession,
): Actor {
  return {
    name: user.displayName,
    email: user.email,
    userId: user.id,
    token,
    call: clientFor(stage, token),
  };
}
