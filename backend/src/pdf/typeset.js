import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

const { resolve } = createRequire(import.meta.url);
const TEMPLATES = fileURLToPath(new URL('./templates/', import.meta.url));

const fontBlobs = ['400Regular', '700Bold'].map((weight) =>
  readFileSync(
    resolve(`@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`),
  ),
);
const compiler = NodeCompiler.create({ workspace: TEMPLATES, fontArgs: [{ fontBlobs }] });

/** Content travels as JSON, so nothing that a user typed is ever read as markup. */
export function typeset(template, content, format = 'pdf') {
  try {
    return compiler[format]({
      mainFilePath: `${TEMPLATES}${template}.typ`,
      inputs: { content: JSON.stringify(content) },
    });
  } finally {
    compiler.evictCache(10);
  }
}
