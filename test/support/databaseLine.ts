import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A relay on loopback to a test's own database, which the test can break. */
export interface DatabaseLine {
  url: string;
  /** Connections stay open, and nothing gets through. */
  silence: () => void;
  /** Ends every connection, and refuses new ones. */
  cut: () => Promise<void>;
  mend: () => Promise<void>;
}

export async function openDatabaseLine(databaseUrl: string): Promise<DatabaseLine> {
  const database = new URL(databaseUrl);
  const callers = new Set<Socket>();
  let isSilent = false;

  const relay = createServer({ noDelay: true }, (caller) => {
    callers.add(caller);
    const onward = connect(Number(database.port || 5432), database.hostname).setNoDelay();
    pipeline(caller, onward, caller, () => callers.delete(caller));
    if (isSilent) caller.cork();
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address() as AddressInfo;

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    silence() {
      isSilent = true;
      for (const caller of callers) caller.cork();
    },
    async cut() {
      for (const caller of callers) caller.destroy();
      await once(relay.close(), 'close');
    },
    async mend() {
      isSilent = false;
      await once(relay.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
