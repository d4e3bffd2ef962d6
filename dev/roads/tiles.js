import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const CACHE_DIRECTORY = join(import.meta.dirname, '.cache');
const CONFIG_PATH = join(CACHE_DIRECTORY, 'valhalla.json');
const TILE_DIRECTORY = join(CACHE_DIRECTORY, 'tiles');

function runValhallaCommand(...commandArguments) {
  const options = { cwd: import.meta.dirname, stdio: 'pipe', encoding: 'utf8' };
  return execFileSync('node_modules/.bin/valhalla', commandArguments, options);
}

/** Builds the routing tiles unless they are cached, and returns the path of their configuration. */
export function prepareTiles() {
  if (existsSync(CONFIG_PATH)) {
    return CONFIG_PATH;
  }
  const config = runValhallaCommand(
    'build_config',
    `--mjolnir-tile-dir=${TILE_DIRECTORY}`,
    '--logging-type=',
  );
  // The configuration gets its final name last, so that an interrupted build is repeated.
  const draftPath = `${CONFIG_PATH}.draft`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(draftPath, config);
  runValhallaCommand('build_tiles', '--config', draftPath, 'montevideo.osm.pbf');
  renameSync(draftPath, CONFIG_PATH);
  return CONFIG_PATH;
}
