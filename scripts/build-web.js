// Exports the app to web/, unless nothing that goes into it has changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import zlib from 'node:zlib';
import { copyPdfjs } from './copy-pdfjs.js';

const root = fileURLToPath(new URL('..', import.meta.url));
const frontend = path.join(root, 'frontend');
const web = path.join(root, 'web');
const STAMP = '.inputs';
const INPUTS = ['frontend/src', 'frontend/assets', 'rules', 'scripts'];

const filesIn = (folder, recursive = true) =>
  fs
    .readdirSync(folder, { recursive })
    .map((name) => path.join(folder, name))
    .filter((file) => fs.statSync(file).isFile());

function hashInputs() {
  const files = [
    path.join(root, 'package.json'),
    path.join(root, 'package-lock.json'),
    ...filesIn(frontend, false),
    ...INPUTS.flatMap((folder) => filesIn(path.join(root, folder))),
  ];
  const hash = createHash('sha256');
  for (const file of files.sort()) {
    hash.update(path.relative(root, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

function exportApp(folder) {
  const expo = createRequire(path.join(frontend, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: frontend,
    // To standard error, because `npm pack --json` owns standard output.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function precompress(folder) {
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const file of filesIn(folder).filter((name) => /\.(m?js|ttf|wasm)$/.test(name))) {
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(fs.readFileSync(file), { params }));
  }
}

async function build(inputs) {
  console.error('Building the web app…');
  // Built aside, so that a failed build leaves the last good one in place.
  const draft = path.join(frontend, '.expo', `web-${process.pid}`);
  try {
    exportApp(draft);
    copyPdfjs(draft);
    precompress(draft);
    fs.writeFileSync(path.join(draft, STAMP), inputs);
    fs.rmSync(web, { recursive: true, force: true });
    fs.renameSync(draft, web);
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
}

const inputs = hashInputs();
const stamp = path.join(web, STAMP);
if (!fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== inputs) await build(inputs);
