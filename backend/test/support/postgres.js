import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Runs one statement on the cluster that `npm run test:postgres` started. */
export async function askCluster(text, values) {
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

export async function createTestDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await askCluster(`create database ${name}`);
  return new URL(name, process.env.TEST_POSTGRES_URL).href;
}
