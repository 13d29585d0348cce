// The server, restarting on each change, on a store of sample data that lasts; and the app in a
// browser, with hot reload.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { readConfig } from '../backend/src/config.js';
import { addDemoData } from '../backend/src/demo/story.js';
import { createWorkshop } from '../backend/src/files/workshop.js';
import { openStore } from '../backend/src/store.js';
import { FRONTEND, preparePublicFolder } from './web/public-folder.js';

const { PORT = '3000', APP_PORT = '8081' } = process.env;
const here = (path) => fileURLToPath(new URL(path, import.meta.url));

// Named in full, so that no setting of a real server can reach the sample data.
const settings = {
  HOST: '127.0.0.1',
  PORT,
  DATA_DIR: here('../data-dev'),
  DATABASE_URL: '',
  SMS_URL: '',
  RATE_LIMIT: '0',
  CORS_ORIGINS: `http://localhost:${APP_PORT}`,
};

async function seed() {
  const config = readConfig(settings);
  const parts = {
    ...(await openStore(config)),
    config,
    clock: () => new Date(),
    workshop: createWorkshop(),
  };
  await addDemoData(parts);
  await parts.workshop.close();
  await parts.database.db.destroy();
}

if (!existsSync(settings.DATA_DIR)) await seed();
console.log('Sign in as 0500000001 (landlord) or 0500000002 (tenant). Codes are printed here.');

const run = (args, env, cwd) =>
  spawn(process.execPath, args, { cwd, stdio: 'inherit', env: { ...process.env, ...env } });

const expo = createRequire(`${FRONTEND}/`).resolve('expo/bin/cli');
const appSettings = {
  ...(await preparePublicFolder('public-dev')),
  EXPO_PUBLIC_DEV_SERVER_URL: `http://127.0.0.1:${PORT}`,
};
const children = [
  run(['--watch', '--watch-preserve-output', here('../backend/cli.js'), 'serve'], settings),
  run([expo, 'start', '--web', '--localhost', '--port', APP_PORT], appSettings, FRONTEND),
];

const stop = () => children.forEach((child) => child.kill());
children.forEach((child) => child.on('exit', stop));
process.on('SIGINT', stop).on('SIGTERM', stop);
