import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase, generateDatabaseName } from './databases';
import { BINARY_NAME, startServerProcess } from './serverProcess';

type ServerTemplate = { directory: string; databaseName: string };

/** Test workers are separate processes, so they get the template through the environment. */
export function getServerTemplate(): ServerTemplate {
  return JSON.parse(String(process.env.TEST_SERVER_TEMPLATE));
}

/** Builds the server's dev entry and runs it once, to prepare a database that tests clone. */
export async function createServerTemplate({ isSeeded }: { isSeeded: boolean }) {
  if (process.env.TEST_API_URL) {
    return;
  }
  const directory = mkdtempSync(path.join(tmpdir(), 'vaiven-test-'));
  const databaseName = generateDatabaseName();
  process.env.TEST_SERVER_TEMPLATE = JSON.stringify({ directory, databaseName });

  execFileSync('go', ['-C', 'server', 'build', '-o', path.join(directory, BINARY_NAME), './dev']);
  const server = await startServerProcess(directory, databaseName, { SEED: String(isSeeded) });
  await server.stop();
}

export async function removeServerTemplate() {
  if (process.env.TEST_API_URL) {
    return;
  }
  const { directory, databaseName } = getServerTemplate();
  await dropDatabase(databaseName);
  rmSync(directory, { recursive: true });
}
