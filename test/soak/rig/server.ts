import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { openDatabaseLine, type DatabaseLine } from '../../support/databaseLine.ts';
import type { News } from './serverProcess.ts';

export interface SoakServer {
  /** Null while it is down, since its port may by then be another program's. */
  url: string | null;
  line: DatabaseLine;
  killAndRestart: () => Promise<void>;
}

interface Setup {
  databaseUrl: string;
  photoDir: string;
  seed: number;
  onNews: (news: News) => void;
}

export async function startServer(
  { databaseUrl, photoDir, seed, onNews }: Setup,
  cleanUp: AsyncDisposableStack,
): Promise<SoakServer> {
  const line = await openDatabaseLine(databaseUrl);
  const server: SoakServer = { url: null, line, killAndRestart: () => kill().then(launch) };
  let child: ChildProcess;

  function launch(): Promise<void> {
    child = fork(new URL('serverProcess.ts', import.meta.url), [String(seed)], {
      env: { ...process.env, DATABASE_URL: line.url, PHOTO_DIR: photoDir },
    });
    return new Promise((resolve, reject) => {
      child.on('message', (news: News) => {
        if (!('port' in news)) return onNews(news);
        server.url = `http://127.0.0.1:${news.port}`;
        resolve();
      });
      child.once('exit', (code, signal) => {
        server.url = null;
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
