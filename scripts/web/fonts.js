// The web build's fonts: only Arabic and Latin, as WOFF2, at a quarter of the size of the whole files.
import { hash } from 'node:crypto';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const inTypeface = (file) =>
  new URL(import.meta.resolve(`@expo-google-fonts/ibm-plex-sans-arabic/${file}`));

const WEIGHTS = {
  PlexArabic: '400Regular',
  PlexArabicMedium: '500Medium',
  PlexArabicBold: '700Bold',
};

// Any other character in someone's text is drawn in one of the system's fonts.
const RANGES = [
  [0x20, 0x7e],
  [0xa0, 0xbb],
  [0xd7, 0xd7],
  [0x60c, 0x655],
  [0x660, 0x671],
  [0x200b, 0x2026],
  [0x2212, 0x2212],
];
const CHARACTERS = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');

// Phones ignore hints, and a browser applies only these features unless a style asks for others.
const SUBSET = {
  targetFormat: 'woff2',
  noHinting: true,
  keepFeatures: 'ccmp locl rtlm isol init medi fina rlig calt liga kern curs mark mkmk'.split(' '),
};

/** The licence keeps the name "Plex" for unchanged fonts. The copyright line, which quotes it, stays. */
function renamed(font) {
  const inNames = (text) => Buffer.from(text, 'utf16le').swap16().toString('latin1');
  const text = font
    .toString('latin1')
    .replaceAll(inNames('IBM Plex'), inNames('Rent App'))
    .replaceAll(inNames('IBMPlex'), inNames('RentApp'));
  return Buffer.from(text, 'latin1');
}

/** Writes the fonts under `folder`, and gives each one's `{family, url}`. */
export async function writeFonts(folder) {
  const assets = new URL('../../frontend/assets/', import.meta.url);
  const icons = Object.values(JSON.parse(await readFile(new URL('icons.json', assets))));
  await mkdir(join(folder, 'fonts'));
  await cp(inTypeface('LICENSE_FONT'), join(folder, 'fonts/LICENSE.txt'));

  async function write(family, name, font, characters) {
    const bytes = await subsetFont(font, characters, SUBSET);
    const url = `/fonts/${name}.${hash('md5', bytes)}.woff2`;
    await writeFile(join(folder, url), bytes);
    return { family, url };
  }

  const fonts = [];
  for (const [family, weight] of Object.entries(WEIGHTS)) {
    const whole = await readFile(inTypeface(`${weight}/IBMPlexSansArabic_${weight}.ttf`));
    fonts.push(await write(family, weight, renamed(whole), CHARACTERS));
  }
  const iconFont = await readFile(new URL('icons.ttf', assets));
  return [...fonts, await write('RentalIcons', 'icons', iconFont, String.fromCodePoint(...icons))];
}
