import { cloneDatabase, dropDatabase } from './databases';
import { startServerProcess, type ServerSettings } from './serverProcess';
import { getServerTemplate } from './serverTemplate';

let serverUrl = process.env.TEST_API_URL;

export function getServerUrl() {
  if (!serverUrl) {
    throw new Error('getServerUrl was called before startTestServer');
  }
  return serverUrl;
}

/**
 * Starts a server with the environment variables `settings` on its own database, unless
 * TEST_API_URL is set. Returns the function that stops it and restores the previous server's URL.
 */
export async function startTestServer(settings: ServerSettings = {}): Promise<() => Promise<void>> {
  if (process.env.TEST_API_URL) {
    return async () => undefined;
  }
  const template = getServerTemplate();
  const databaseName = await cloneDatabase(template.databaseName);
  const server = await startServerProcess(template.directory, databaseName, settings);
const previousUrl = serverUrl;
  serverUrl = server.url;

  return async () => {
    serverUrl = previousUrl;
await server.stop();
    await dropDatabase(databaseName);
  };
}
