import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;
const MAX_ANDROID_BYTES = 8_000_000;

/** Source maps list files relative to the project root, with a leading slash. */
const UNSHIPPED_SOURCE = /^\/(dev|test|e2e)\/|^\/src\/.*__tests__\//;

type ExportedFiles = { bundle: string; assets: { path: string }[] };
type Metadata = { fileMetadata: Record<(typeof PLATFORMS)[number], ExportedFiles> };

function readExportedJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8')) as Value;
}

function sumFileSizes(files: string[]): number {
  return [...new Set(files)].reduce(
    (sum, file) => sum + statSync(path.join(OUTPUT_DIRECTORY, file)).size,
    0,
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function exportBundles(): void {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      API_URL: 'https://api.example.com',
      ANDROID_MAPS_API_KEY: 'unused',
    },
  });
}

function checkSources(bundle: string): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`${bundle}.map does not list /src/App.tsx, so its paths cannot be checked`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`${bundle} contains dev or test code: ${unshippedSources.join(', ')}`);
  }
}

exportBundles();

for (const platform of PLATFORMS) {
  const { bundle, assets } = readExportedJson<Metadata>('metadata.json').fileMetadata[platform];
  checkSources(bundle);

  const bytecodeBytes = sumFileSizes([bundle]);
  const assetBytes = sumFileSizes(assets.map((asset) => asset.path));
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(
    `${platform}: ${formatMegabytes(bytecodeBytes)} of bytecode + ${formatMegabytes(assetBytes)} of assets = ${formatMegabytes(totalBytes)}, with no dev or test code`,
  );
  if (platform === 'android' && totalBytes > MAX_ANDROID_BYTES) {
    throw new Error(`The Android export exceeds ${formatMegabytes(MAX_ANDROID_BYTES)}`);
  }
}
