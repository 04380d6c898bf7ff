import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { SERVER_DIRECTORY } from './paths';

const READY_PATTERN = /API: +(?<apiUrl>http\S+)\s+Control API: +(?<controlUrl>http\S+)\s/;

type StackUrls = Record<'apiUrl' | 'controlUrl', string>;

/** The server's dev entry on a temporary database, Redis prefix and ports. */
export interface Stack extends StackUrls {
  /** Returns what the server's processes have printed since the previous call. */
  takeLog: () => string;
  stop: () => Promise<void>;
}

export async function startStack(): Promise<Stack> {
  const child = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev', 'run', '--temporary'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PYTHONUNBUFFERED: '1' },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const exited = once(child, 'exit');
  let log = '';

  const urls = await new Promise<StackUrls>((resolve, reject) => {
    const appendToLog = (chunk: string): void => {
      log += chunk;
      const groups = READY_PATTERN.exec(log)?.groups;
      if (groups) resolve(groups as StackUrls);
    };
    child.stdout.setEncoding('utf8').on('data', appendToLog);
    child.stderr.setEncoding('utf8').on('data', appendToLog);
    exited.then(() => reject(new Error(`The server exited during startup:\n${log}`)), reject);
  });

  return {
    ...urls,
    takeLog: () => {
      const text = log;
      log = '';
      return text;
    },
    stop: async () => {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
