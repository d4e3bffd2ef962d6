import { randomInt } from 'node:crypto';

import type { Role, Session } from '../../src/redux/api';
import { registerCleanup } from '../cleanups';
import { createApiClient, type ApiClient } from './apiClient';

export type Account = { id: string; name: string; phone: string; token: string; api: ApiClient };

const anonymousApi = createApiClient();

/** Returns a Uruguayan mobile number. Its codes reach only the server's fake sender. */
export function generatePhone() {
  return `+5989${randomInt(4_000_000, 10_000_000)}`;
}

export async function getLatestCode(to: string) {
  const { code } = await anonymousApi.get<{ code: string }>(
    `/dev/code?to=${encodeURIComponent(to)}`,
  );
  return code;
}

export async function signIn(phone: string): Promise<Account> {
  await anonymousApi.post('/auth/request-code', { phone });
  const code = await getLatestCode(phone);
  const { token, profile } = await anonymousApi.post<Session>('/auth/verify', { phone, code });
  const api = createApiClient(token);
  // Signing out stops a driver's offers. It fails if the test has already ended the session.
  registerCleanup(() => Promise.allSettled([api.post('/auth/sign-out')]));
  return { id: profile.id, name: profile.name, phone, token, api };
}

/** Signs in to the seeded account of `role`. */
export async function signInAs(role: Role) {
  const { items } = await anonymousApi.get<{ items: { role: Role; phone: string }[] }>(
    '/dev/logins',
  );
  const login = items.find((item) => item.role === role);
  if (!login) {
    throw new Error(`The server has no test login for the role "${role}"`);
  }
  return signIn(login.phone);
}

export async function createAccount({
  name = 'Ana Pereira',
  phone = generatePhone(),
} = {}): Promise<Account> {
  const account = await signIn(phone);
  await account.api.patch('/me', { name });
  return { ...account, name };
}

export async function advanceServerClock(advanceMs: number) {
  await anonymousApi.post('/dev/clock', { advanceMs });
}
