import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

export function getDatabaseUrl(name: string) {
  return SERVER_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export function generateDatabaseName() {
  return `vaiven_test_${randomBytes(6).toString('hex')}`;
}

async function executeStatement(statement: string) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function cloneDatabase(templateName: string) {
  const name = generateDatabaseName();
  await executeStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return name;
}

export function dropDatabase(name: string) {
  return executeStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
