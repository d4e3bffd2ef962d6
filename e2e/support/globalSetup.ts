import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { createServerTemplate, removeServerTemplate } from '../../test/server/serverTemplate';

/** Exports the preview and serves it, unless TEST_APP_URL names a running one. */
async function servePreview() {
  if (process.env.TEST_APP_URL) {
    return undefined;
  }
  await promisify(execFile)('npx', ['expo', 'export', 'dev/preview', '--platform', 'web'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const serveFile = sirv('dev/preview/dist', {
    single: true,
    // sirv declares a .gz file as gzip-encoded, but the map decompresses its data itself.
    setHeaders: (response) => response.setHeader('Content-Encoding', 'identity'),
  });
  const server = createServer(serveFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.TEST_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return server;
}

export default async function setUpRun() {
  const [previewServer] = await Promise.all([
    servePreview(),
    createServerTemplate({ isSeeded: true }),
  ]);

  return async () => {
    previewServer?.close();
    await removeServerTemplate();
  };
}
