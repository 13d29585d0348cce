import { hash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const NEEDED = /^\/(_expo\/.*\.js|fonts\/.*\.woff2)$/;

/** Writes the service worker of an exported app, with the list of the files that it keeps. */
export function writeServiceWorker(folder) {
  const files = readdirSync(folder, { recursive: true })
    .map((name) => `/${name.replaceAll(sep, '/')}`)
    .filter((path) => NEEDED.test(path));
  const name = hash('md5', readFileSync(join(folder, 'index.html'), 'utf8') + files.join());
  const script = readFileSync(new URL('service-worker.js', import.meta.url), 'utf8');
  writeFileSync(
    join(folder, 'service-worker.js'),
    `const BUILD = ${JSON.stringify({ name, files })};\n${script}`,
  );
}
