import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { MovableClock } from '@league/dev/standIns/movableClock.ts';
import { openDatabaseLine, type DatabaseLine } from '../../support/databaseLine.ts';
import type { News, Order } from './serverProcess.ts';

export interface SoakServer {
  /** Null while it is down, since its port may by then be another program's. */
  url: string | null;
  line: DatabaseLine;
  killAndRestart: () => Promise<void>;
  /** Sets its clock, then runs jobs by name. Resolves to whether they all finished. */
  run: (jobs: string[]) => Promise<boolean>;
}

interface Setup {
  databaseUrl: string;
  folder: string;
  clock: MovableClock;
  seed: number;
  onNews: (news: News) => void;
}

export async function startServer(
  { databaseUrl, folder, clock, seed, onNews }: Setup,
  cleanUp: AsyncDisposableStack,
): Promise<SoakServer> {
  const line = await openDatabaseLine(databaseUrl);
  const server: SoakServer = { url: null, line, run, killAndRestart: () => kill().then(launch) };
  let child: ChildProcess;
  let running: PromiseWithResolvers<boolean> | undefined;

  function order(jobs: string[]): void {
    const clockLead = clock.now().getTime() - Date.now();
    // If it has just been killed, its exit gives the answer.
    child.send({ clockLead, jobs } satisfies Order, () => undefined);
  }

  async function run(jobs: string[]): Promise<boolean> {
    order(server.url ? jobs : []);
    running = Promise.withResolvers();
    return server.url !== null && running.promise;
  }

  function launch(): Promise<void> {
    child = fork(new URL('serverProcess.ts', import.meta.url), [String(seed)], {
      env: {
        ...process.env,
        DATABASE_URL: line.url,
        PHOTO_DIR: join(folder, 'photos'),
        // Most of a restart would otherwise go on stripping types.
        NODE_COMPILE_CACHE: join(folder, 'code'),
      },
    });
    order([]);
    return new Promise((resolve, reject) => {
      child.on('message', (news: News) => {
        if ('ran' in news) return running?.resolve(news.ran);
        if (!('port' in news)) return onNews(news);
        server.url = `http://127.0.0.1:${news.port}`;
        resolve();
      });
      child.once('exit', (code, signal) => {
        server.url = null;
        running?.resolve(false);
        if (!child.killed)
          onNews({ failure: `A server ended unbidden: ${String(code ?? signal)}` });
        reject(new Error('A server did not start'));
      });
    });
  }

  async function kill(): Promise<void> {
    server.url = null;
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  cleanUp.defer(kill);
  await launch();
  return server;
}
