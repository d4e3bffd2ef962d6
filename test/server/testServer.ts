import { cloneDatabase, dropDatabase } from './databases';
import { startServerProcess } from './serverProcess';
import { getServerTemplate } from './serverTemplate';

let serverUrl = process.env.TEST_API_URL;

export function getServerUrl() {
  if (!serverUrl) {
    throw new Error('getServerUrl was called before startTestServer');
  }
  return serverUrl;
}

/** Starts a server on its own database, unless TEST_API_URL is set. Returns the stop function. */
export async function startTestServer(): Promise<() => Promise<void>> {
  if (process.env.TEST_API_URL) {
    return async () => undefined;
  }
  const template = getServerTemplate();
  const databaseName = await cloneDatabase(template.databaseName);
  const server = await startServerProcess(template.directory, databaseName, false);
  serverUrl = server.url;

  return async () => {
    await server.stop();
    await dropDatabase(databaseName);
  };
}
