import fs from 'node:fs';
import path from 'node:path';

const root = path.join(__dirname, '../../src');

/** The text of each of the app's source files, but for its tables of texts. */
const sources = fs
  .readdirSync(root, { recursive: true })
  .filter((name) => /\.jsx?$/.test(name) && !name.startsWith('locales'))
  .map((name) => fs.readFileSync(path.join(root, name), 'utf8'));

/** What the first group of `pattern` matches, across all the sources. */
export const findInSources = (pattern) =>
  sources.flatMap((text) => [...text.matchAll(pattern)].map((match) => match[1]));
