import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';

import { concurrently } from 'concurrently';
import qrCode from 'qrcode-terminal';

const API_PORT = 8080;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const VALHALLA_URL = 'http://127.0.0.1:8002';
const READINESS_POLL_INTERVAL_MS = 500;
const LOOPBACK_ADDRESS = '127.0.0.1';

const host = process.env.DEV_HOST ?? findLanAddress() ?? LOOPBACK_ADDRESS;
const usesRoads = process.argv.includes('--roads');
const isLoopbackOnly = host === LOOPBACK_ADDRESS;
const lanApiUrl = `http://${host}:${API_PORT}`;
const localApiUrl = `http://${LOOPBACK_ADDRESS}:${API_PORT}`;
const expoEnvironment = {
  // Offline, Expo CLI does not send its account name, without which Expo Go refuses on an iPhone.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

function startProcesses(): Promise<unknown> {
  const commands = [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      env: {
        HTTP_ADDR: `${isLoopbackOnly ? host : ''}:${API_PORT}`,
        PUBLIC_URL: lanApiUrl,
        ...(usesRoads && { VALHALLA_URL }),
      },
    },
    {
      name: 'phone',
      command: `expo start dev/phone --port ${PHONE_PORT} --host ${isLoopbackOnly ? 'localhost' : 'lan'}`,
      env: { ...expoEnvironment, API_URL: lanApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    {
      name: 'preview',
      command: `expo start dev/preview --port ${PREVIEW_PORT} --host localhost`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: localApiUrl },
    },
    ...(usesRoads ? [{ name: 'roads', command: 'node dev/roads/server.js' }] : []),
  ];
  return concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' })
    .result;
}

async function waitForUrl(url: string): Promise<void> {
  const response = await fetch(url).catch(() => undefined);
  if (!response?.ok) {
    // An unreferenced timer lets this process exit when a child process fails to start.
    await setTimeout(READINESS_POLL_INTERVAL_MS, undefined, { ref: false });
    await waitForUrl(url);
  }
}

function printAddresses(): void {
  const expoGoUrl = `exp://${host}:${PHONE_PORT}`;
  qrCode.generate(expoGoUrl, { small: true });
  console.log(`Vaiven is running. Ctrl-C stops it.

  Expo Go            scan the code, or open ${expoGoUrl}
  Development build  http://${host}:${PHONE_PORT}
  Browser preview    http://localhost:${PREVIEW_PORT}

Expo Go on an iPhone needs an Expo account: see docs/phone-builds.md.
`);
}

startProcesses().catch(() => {
  process.exitCode = 1;
});
void Promise.all([
  waitForUrl(`${localApiUrl}/readyz`),
  waitForUrl(`http://localhost:${PHONE_PORT}/status`),
  waitForUrl(`http://localhost:${PREVIEW_PORT}/status`),
]).then(printAddresses);
