import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { isolate } from '../format.js';
import { ERRORS } from '../text/errors.js';
import { LABELS } from '../text/labels.js';
import { NOTICES, noticeText } from '../text/notices.js';

const placeholders = (text) => (text.match(/\{\w+\}/g) ?? []).sort();

test('every text has both languages, with the same placeholders', () => {
  const pairs = [
    ...Object.values(ERRORS),
    ...Object.values(LABELS).flatMap(Object.values),
    ...Object.values(NOTICES).flatMap(({ title, body }) => [title, body]),
  ];
  for (const [arabic, english] of pairs.filter(Array.isArray)) {
    assert.match(arabic, /\p{Script=Arabic}/u);
    assert.doesNotMatch(english, /\p{Script=Arabic}/u);
    assert.deepEqual(placeholders(arabic), placeholders(english), english);
  }
});

test('every code that the server or a schema refuses with has a text', () => {
  const sources = ['../../backend/src/', '../schemas/'].flatMap((path) => {
    const folder = new URL(path, import.meta.url);
    return readdirSync(folder, { recursive: true })
      .filter((name) => name.endsWith('.js'))
      .map((name) => readFileSync(new URL(name, folder), 'utf8'));
  });
  const refusals =
    /(?:conflict\(|forbidden\(|Refusal\(\d+, |invalid\([\w']+, |refuse\(context, |refusal: )'(\w+)'/g;
  const codes = [...sources.join().matchAll(refusals)].map(([, code]) => code);
  assert.ok(codes.length > 50);
  assert.deepEqual(
    codes.filter((code) => !ERRORS[code]),
    [],
  );
});

test("users' text in a notice stays text", () => {
  const values = {
    unit: { name: '{amount} $&', buildingName: '' },
    amount: '1.00',
    seq: 1,
    reason: '{unit}',
  };
  assert.equal(
    noticeText('payment_rejected', values, 'en').body,
    'The landlord rejected SAR\u00a01.00 for installment 1 of \u2068{amount} $&\u2069. Reason: \u2068{unit}\u2069',
  );
});

test('a Latin code keeps its order after an Arabic word, and other text gains no mark', () => {
  const inside = (text) => isolate(text).slice(1, -1);
  assert.equal(inside('شقة 12-B و3/4-c'), 'شقة \u200e12-B و\u200e3/4-c');
  for (const text of ['12-B', 'شقة B-12', 'شقة 12', 'من 2-4']) assert.equal(inside(text), text);
});
