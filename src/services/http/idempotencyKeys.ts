import { nanoid } from '@reduxjs/toolkit';

type KeyedRequest = { method?: string; url: string; body?: unknown };

type UnresolvedRequest = { resource: string; serializedBody: string; key: string };

export type IdempotencyKeys = {
  /** Returns the key of an identical request whose outcome is unknown, or else a new key. */
  acquireKey: (request: KeyedRequest) => string;
  /**
   * Records that `request` has a known outcome. This drops every key for its resource: the user
   * has moved on, so an earlier request that is sent again is a new action.
   */
  releaseKeys: (request: KeyedRequest) => void;
};

function getResource(url: string): string {
  return url.split('/', 2).join('/');
}

export function createIdempotencyKeys(): IdempotencyKeys {
  const unresolvedRequests = new Map<string, UnresolvedRequest>();

  return {
    acquireKey({ method, url, body }) {
      const operation = `${method} ${url}`;
      const serializedBody = JSON.stringify(body ?? null);
      const previous = unresolvedRequests.get(operation);
      const key = previous?.serializedBody === serializedBody ? previous.key : nanoid();
      unresolvedRequests.set(operation, { resource: getResource(url), serializedBody, key });
      return key;
    },

    releaseKeys({ url }) {
      for (const [operation, { resource }] of unresolvedRequests) {
        if (resource === getResource(url)) {
          unresolvedRequests.delete(operation);
        }
      }
    },
  };
}
