import allGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import glyphs from '../assets/icons.json';
import { darkTheme, lightTheme } from '../src/styles/themes';
import { findInSources } from './support/sources';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const across = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text has a contrast of 4.5 in the %s theme', (_, { colors, tones }) => {
  const { text, secondary, muted, accent, error, page, card, well } = colors;
  const pairs = [
    ...across([text, secondary, muted, accent, error], [page, card, well]),
    ...across([colors.onPrimary], [colors.primary, colors.header, colors.danger, colors.stage]),
    [secondary, colors.border],
    ...Object.values(tones).flatMap((tone) => [
      ...across([tone.text, text, secondary], [tone.background]),
      ...across([tone.text], [page, card]),
    ]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});

test('every icon in use is in the subset (add one with scripts/subset-icons.js)', () => {
  const quoted = (text) => [...text.matchAll(/['"]([a-z][a-z\d-]+)['"]/g)].map((match) => match[1]);
  const plain = findInSources(/(?:\bicon(?:=|: )|<Icon\s+name=)['"]([^'"]+)['"]/g);
  const chosen = findInSources(/(?:\bicon=|<Icon\s+name=){[^}?]*\?([^}]*)}/g).flatMap(quoted);
  // Names in look-up tables are known by being hyphenated names of the full set.
  const listed = findInSources(/: '([a-z]+(?:-[a-z]+)+)'/g);
  const used = [...plain, ...[...chosen, ...listed].filter((name) => allGlyphs[name])];
  expect(used).toContain('bell-outline');
  expect(used.filter((name) => !glyphs[name])).toEqual([]);
});
