import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { waitUntil } from '../waitUntil';
import { getDatabaseUrl } from './databases';

const START_TIMEOUT_MS = 300_000;

export const BINARY_NAME = 'vaiven-dev';

export type ServerSettings = Record<string, string>;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function checkReadiness(url: string) {
  return new Promise<boolean>((resolve) => {
    get(`${url}/readyz`, (response) => resolve(response.resume().statusCode === 204)).on('error', () => resolve(false));
  });
}

/** Runs the server's dev entry, built in `directory`, without the simulation. */
export async function startServerProcess(directory: string, databaseName: string, settings: ServerSettings) {
  const address = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${address}`;
  const child = spawn(path.join(directory, BINARY_NAME), {
    cwd: path.resolve(__dirname, '../../server'),
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      HTTP_ADDR: address,
      SEED: 'false',
      SIMULATION: 'false',
      UPLOAD_DIRECTORY: path.join(directory, 'uploads'),
...settings,
    },
  });
  const exit = once(child, 'exit');
  const outputChunks: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => outputChunks.push(String(chunk)));
  }

  await waitUntil('the server to start', async () => child.exitCode !== null || checkReadiness(url), START_TIMEOUT_MS);
  if (child.exitCode !== null) {
    throw new Error(`The server exited with code ${child.exitCode}:\n${outputChunks.join('')}`);
  }

  async function stop() {
    child.kill('SIGKILL');
    await exit;
  }

  return { url, stop };
}
