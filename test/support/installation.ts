import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase } from '@league/dev/databases.ts';
import type { Mailbox } from '@league/dev/standIns/mailbox.ts';
import { loopbackSettings, startProductionServer } from './productionServer.ts';
import type { ProductionServer } from './productionServer.ts';
import { startSmtpServer, type LoopbackSmtp } from './smtpServer.ts';
import { createThrowawayDatabase } from './throwawayDatabase.ts';

/** What an operator provides: an empty database, a folder and a mail server. */
export interface Installation {
  databaseUrl: string;
  folder: string;
  smtp: LoopbackSmtp;
  start: (
    ...changes: Partial<Parameters<typeof startProductionServer>>
  ) => Promise<ProductionServer & { mailer: Mailbox }>;
  /** Also stops each server that is still running. */
  remove: () => Promise<void>;
}

export async function createInstallation(): Promise<Installation> {
  const databaseUrl = await createThrowawayDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'league-installation-'));
  const smtp = await startSmtpServer();
  const servers: ProductionServer[] = [];
  const settings = loopbackSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
    PHOTO_DIR: join(folder, 'photos'),
  });

  return {
    databaseUrl,
    folder,
    smtp,
    async start(changes, options) {
      const server = await startProductionServer({ ...settings, ...changes }, options);
      servers.push(server);
      return { ...server, mailer: smtp.mailer };
    },
    async remove() {
      await Promise.all(servers.map((server) => server.stop()));
      await smtp.close();
      await dropDatabase(databaseUrl);
      await rm(folder, { recursive: true });
    },
  };
}
