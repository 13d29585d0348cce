#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { errorText } from '../rules/text/errors.js';
import { backup, restore } from './src/backup.js';
import { OperatorError, readConfig } from './src/config.js';
import { isDatabaseUnreachable, isDiskFull } from './src/database/failures.js';
import { Refusal } from './src/refusal.js';
import { moveAccount } from './src/services/accounts/number-move.js';
import { createContext } from './src/services/common/context.js';
import { skipNumbers } from './src/services/documents/number-skip.js';
import { withCurrentDatabase } from './src/store.js';

const USAGE = `Usage: rental-lease COMMAND

  serve                 The API and the web app, on stored data
  demo                  The same in memory, with sample data
  backup FOLDER         Copy all records and files, while the server runs
  restore FOLDER        Load a backup into an empty store
  skip-numbers COUNT    Leave out each landlord's next 1 to 99999 document numbers
  move-account OLD_NUMBER NEW_NUMBER [--current]
                        Move an account to a number that has none

Settings: HOST, PORT, DATA_DIR, DATABASE_URL, SMS_URL, RATE_LIMIT`;

const AFTER_RESTORE = `Everyone must sign in again.
Voucher and invoice numbers that were issued after this backup will repeat.
To skip past them, run \`rental-lease skip-numbers COUNT\` before you start the server.`;

// It takes longer to load than most of the other commands take to run.
const loadServer = () => import('./src/server.js');

function announce({ url, close }, note) {
  closeWithGrace({ delay: 30_000 }, async ({ err }) => {
    if (err) console.error(err.stack);
    await close();
  });
  console.log(`Listening on ${url}`);
  if (note) console.log(note);
}

function report(verb, { records, files, bad }) {
  console.log(`${verb} ${records} records and ${files} files.`);
  for (const { id, fault } of bad) console.error(`The file ${id} ${fault}, and was left out.`);
  if (bad.length > 0) process.exitCode = 1;
}

const asOperator = (config, service, input) =>
  withCurrentDatabase(config, (database) =>
    service(createContext({ config, database, clock: () => new Date() }), input),
  );

async function moveByOperator(config, [from, to, flag]) {
  if (flag && flag !== '--current') throw new OperatorError(USAGE);
  const moved = await asOperator(config, moveAccount, { from, to, current: Boolean(flag) });
  console.log(`Moved the account of ${moved.fullName} to ${moved.phone}.`);
  if (moved.otherAccountStays) console.log(`The account that now has ${from} keeps it.`);
}

async function run([command, ...args], env) {
  if (command === 'serve') {
    const config = readConfig(env);
    const { serve } = await loadServer();
    announce(
      await serve(config),
      !config.smsGateway && 'SMS_URL is not set, so sign-in codes are printed here.',
    );
  } else if (command === 'demo') {
    const { serveDemo, DEMO_CODE } = await loadServer();
    const server = await serveDemo(readConfig({ ...env, DATABASE_URL: '' }));
    announce(server, `Nothing is stored. Any number signs in with the code ${DEMO_CODE}.`);
  } else if (command === 'backup' && args[0]) {
    report('Backed up', await backup(readConfig(env), args[0]));
  } else if (command === 'restore' && args[0]) {
    report('Restored', await restore(readConfig(env), args[0]));
    console.log(AFTER_RESTORE);
  } else if (command === 'skip-numbers' && /^[1-9]\d{0,4}$/.test(args[0])) {
    const landlords = await asOperator(readConfig(env), skipNumbers, Number(args[0]));
    console.log(`Skipped ${args[0]} numbers of each type, for ${landlords} landlords.`);
  } else if (command === 'move-account' && args[1]) {
    await moveByOperator(readConfig(env), args);
  } else if (['help', '--help', '-h'].includes(command)) {
    console.log(USAGE);
  } else {
    throw new OperatorError(USAGE);
  }
}

function explain(error) {
  if (error instanceof OperatorError) return error.message;
  if (error instanceof Refusal) return errorText(error.code, 'en', error.values);
  if (isDiskFull(error)) return 'The disk is full.';
  if (isDatabaseUnreachable(error)) return `The database failed: ${error.message}`;
  // The system's and SQLite's own messages name the cause, such as a folder that can't be written.
  return error.syscall || error.code === 'ERR_SQLITE_ERROR' ? error.message : error.stack;
}

await run(process.argv.slice(2), process.env).catch((error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
