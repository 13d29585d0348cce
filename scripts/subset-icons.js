// Cuts the 1.3 MB Material Design icon font down to the names in frontend/assets/icons.json.
// To add icons: node scripts/subset-icons.js NAME...
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const readIconSet = (file) =>
  readFile(
    new URL(import.meta.resolve(`@react-native-vector-icons/material-design-icons/${file}`)),
  );
const asset = (name) => new URL(`../frontend/assets/${name}`, import.meta.url);

const allGlyphs = JSON.parse(await readIconSet('glyphmaps/MaterialDesignIcons.json'));
const kept = Object.keys(JSON.parse(await readFile(asset('icons.json'))));
const names = [...new Set([...kept, ...process.argv.slice(2)])].sort();

const unknown = names.filter((name) => !allGlyphs[name]);
if (unknown.length > 0) throw new Error(`No such Material Design icon: ${unknown.join(', ')}`);

const glyphs = Object.fromEntries(names.map((name) => [name, allGlyphs[name]]));
const font = await subsetFont(
  await readIconSet('fonts/MaterialDesignIcons.ttf'),
  String.fromCodePoint(...Object.values(glyphs)),
  { targetFormat: 'sfnt' },
);
await writeFile(asset('icons.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
await writeFile(asset('icons.ttf'), font);
console.log(`${names.length} icons in ${font.length} bytes`);
