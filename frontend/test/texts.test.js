import { locale, t } from '../src/locales';
import { features } from '../src/locales/features';
import { findInSources } from './support/sources';

const isPlural = (value) => typeof value === 'object' && 'one' in value && 'other' in value;

function flatten(value, key) {
  if (typeof value === 'string' || isPlural(value)) return [[key, value]];
  return Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));
}

const textsIn = (language) =>
  new Map(Object.entries(features).flatMap(([name, texts]) => flatten(texts[language], name)));

const [arabic, english] = [textsIn('ar'), textsIn('en')];

const slotsOf = (text) => [...new Set(JSON.stringify(text).match(/%{(?!count})\w+}/g))].sort();

test('both languages have the same texts, with the same slots', () => {
  const slots = (texts) =>
    Object.fromEntries([...texts].map(([key, text]) => [key, slotsOf(text)]));
  expect(slots(english)).toEqual(slots(arabic));
});

const FEATURE = `(?:${Object.keys(features).join('|')})`;
const named = findInSources(new RegExp(`['"](${FEATURE}\\.[\\w.]+)['"]`, 'g'));

test('every key that the code names exists', () => {
  const called = findInSources(/\bt\(\s*'([^']+)'/g);
  expect(called).toContain('common.retry');
  expect([...named, ...called].filter((key) => !arabic.has(key))).toEqual([]);
});

test('every text is used', () => {
  const templates = findInSources(new RegExp(`\`(${FEATURE}\\.[^\`]+)\``, 'g')).map(
    (template) => new RegExp(`^${template.replace(/\$\{.+?\}/g, '(\\w+)')}$`),
  );
  const words = new Set(findInSources(/(\w+)/g));
  // A template reaches all of a group. Outside one, some source must also hold the word that it takes.
  function isBuilt(key) {
    const parts = templates.flatMap((template) => key.match(template)?.[1] ?? []);
    return parts.some((part) => key.split('.').length > 2 || words.has(part));
  }
  expect([...arabic.keys()].filter((key) => !named.includes(key) && !isBuilt(key))).toEqual([]);
});

test('every Arabic count has its six forms', () => {
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  const lacking = [...arabic].filter(([, text]) => isPlural(text) && forms.some((f) => !text[f]));
  expect(lacking).toEqual([]);
});

test.each([
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [10, '10 أيام'],
  [11, '11 يومًا'],
  [100, '100 يوم'],
  [102, '102 يوم'],
  [103, '103 أيام'],
])('%i days in Arabic', (count, text) => {
  locale.set('ar');
  expect(t('common.days', { count })).toBe(text);
});

test("a user's text stays as typed inside a sentence", () => {
  locale.set('en');
  expect(t('profile.switchTo', { role: "$& $' $$ %{role}" })).toBe("Switch to $& $' $$ %{role}");
});
