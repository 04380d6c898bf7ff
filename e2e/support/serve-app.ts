import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, mkdirSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

/** Playwright's global setup: serves one web export of dev/, unless E2E_APP_URL names a server. */
export default async function serveApp(): Promise<(() => void) | undefined> {
  if (process.env.E2E_APP_URL) return undefined;

  const exportDirectory = exportApp();
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(exportDirectory, pathname);
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    // Any other path is a deep link, which the app resolves.
    if (!isFile) response.setHeader('Content-Type', 'text/html');
    createReadStream(isFile ? filePath : path.join(exportDirectory, 'index.html')).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => {
    server.close();
    rmSync(exportDirectory, { recursive: true });
  };
}

function exportApp(): string {
  // Expo refuses an output directory outside the project.
  const parentDirectory = path.join(ROOT_DIRECTORY, 'dev', 'dist');
  mkdirSync(parentDirectory, { recursive: true });
  const exportDirectory = mkdtempSync(path.join(parentDirectory, 'e2e-'));
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory, 'dev'],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return exportDirectory;
}
