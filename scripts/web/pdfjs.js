import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const { resolve } = createRequire(new URL('../../frontend/package.json', import.meta.url));

// Without `wasm`, JPEG 2000 and JBIG2 scans paint blank and report no error.
const FOLDERS = ['wasm', 'cmaps', 'standard_fonts', 'iccs'];

/** Puts pdf.js and all that it fetches beside the web build, so that no other host is asked. */
export function copyPdfjs(webFolder) {
  const source = dirname(resolve('pdfjs-dist/package.json'));
  const target = join(webFolder, 'pdfjs');
  for (const folder of FOLDERS)
    cpSync(join(source, folder), join(target, folder), { recursive: true });
  for (const script of ['pdf.min.mjs', 'pdf.worker.min.mjs']) {
    cpSync(join(source, 'legacy/build', script), join(target, script));
  }
}
