#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { backup, restore } from './src/backup.js';
import { OperatorError, readConfig } from './src/config.js';
import { isDatabaseUnreachable, isDiskFull } from './src/database/failures.js';
import { serve, serveDemo, DEMO_CODE } from './src/server.js';

const USAGE = `Usage: rental-lease COMMAND

  serve            The API and the web app, on stored data
  demo             The same in memory, with sample data
  backup FOLDER    Copy all records and files, while the server runs
  restore FOLDER   Load a backup into an empty store

Settings: HOST, PORT, DATA_DIR, DATABASE_URL, SMS_URL, RATE_LIMIT`;

function announce({ url, close }, note) {
  closeWithGrace({ delay: 30_000 }, async ({ err }) => {
    if (err) console.error(err.stack);
    await close();
  });
  console.log(`Listening on ${url}`);
  if (note) console.log(note);
}

const report = (verb, { records, files }) =>
  console.log(`${verb} ${records} records and ${files} files.`);

async function run([command, folder], env) {
  if (command === 'serve') {
    const config = readConfig(env);
    announce(
      await serve(config),
      !config.smsGateway && 'SMS_URL is not set, so sign-in codes are printed here.',
    );
  } else if (command === 'demo') {
    const server = await serveDemo(readConfig({ ...env, DATABASE_URL: '' }));
    announce(server, `Nothing is stored. Any number signs in with the code ${DEMO_CODE}.`);
  } else if (command === 'backup' && folder) {
    report('Backed up', await backup(readConfig(env), folder));
  } else if (command === 'restore' && folder) {
    report('Restored', await restore(readConfig(env), folder));
  } else if (['help', '--help', '-h'].includes(command)) {
    console.log(USAGE);
  } else {
    throw new OperatorError(USAGE);
  }
}

function explain(error) {
  if (error instanceof OperatorError) return error.message;
  if (isDiskFull(error)) return 'The disk is full.';
  if (isDatabaseUnreachable(error))
    return `The database can't be reached (${error.code ?? error.message}).`;
  return error.stack;
}

await run(process.argv.slice(2), process.env).catch((error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
