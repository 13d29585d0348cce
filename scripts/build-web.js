// Exports the app to web/, unless nothing that goes into it has changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { writeServiceWorker } from './web/offline-start.js';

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

async function exportApp(folder) {
  const { preparePublicFolder } = await import('./web/public-folder.js');
  const expo = createRequire(path.join(frontend, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: frontend,
    // To standard error, because `npm pack --json` owns standard output.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, ...(await preparePublicFolder('public')) },
  });
}

async function precompress(file) {
  // The best Brotli is slow to make, so it is kept for the scripts that every start waits for.
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: file.includes('_expo') ? 11 : 9 };
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

async function build(inputs) {
  console.error('Building the web app…');
  // Built aside, so that a failed build leaves the last good one in place.
  const draft = path.join(frontend, '.expo', `web-${process.pid}`);
  try {
    await exportApp(draft);
    writeServiceWorker(draft);
    await Promise.all(
      filesIn(draft)
        .filter((name) => /\.(m?js|ttf|wasm)$/.test(name))
        .map(precompress),
    );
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
