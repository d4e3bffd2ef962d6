import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { Actor } from '@valhallajs/valhallajs';

import { prepareTiles } from './tiles.js';

const DEFAULT_PORT = 8002;

const actor = await Actor.fromConfigFile(prepareTiles());

/** Responds as valhalla_service does; the npm package has the engine but no HTTP service. */
async function handleRequest(request, response) {
  if (request.method !== 'POST' || request.url !== '/route') {
    response.writeHead(404).end();
    return;
  }
  response.setHeader('Content-Type', 'application/json');
  try {
    response.end(JSON.stringify(await actor.route(await json(request))));
  } catch (error) {
    response.writeHead(error.httpCode ?? 500);
    response.end(JSON.stringify({ error_code: error.code, error: error.message }));
  }
}

const server = createServer(handleRequest);
server.listen(Number(process.env.PORT ?? DEFAULT_PORT), '127.0.0.1', () => {
  console.log(`VALHALLA_URL=http://127.0.0.1:${server.address().port}`);
});
