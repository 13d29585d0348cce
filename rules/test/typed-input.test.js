import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney } from '../format.js';
import { limits } from '../limits.js';
import { readAmount, toDecimal, toHalalas } from '../money.js';
import { checkInput } from '../schemas/check.js';
import {
  amount,
  code,
  date,
  paragraphs,
  personName,
  phone,
  wholeNumber,
} from '../schemas/fields.js';
import { foldForSearch } from '../typing.js';

/** The value read, or the code of the refusal. */
function read(schema, typed) {
  const { data, problems } = checkInput(schema, typed);
  return problems ? problems[0].code : data;
}

const assertAllRead = (schema, typedForms, expected) =>
  typedForms.forEach((typed) => assert.equal(read(schema, typed), expected, JSON.stringify(typed)));

test('a mobile number is read however it is typed', () => {
  assertAllRead(
    phone,
    [
      '0501234567',
      '501234567',
      '+966 50 123 4567',
      '00966501234567',
      '+9660501234567',
      '966501234567',
      '٠٥٠١٢٣٤٥٦٧',
      '۰۵۰۱۲۳۴۵۶۷',
      '\u202a+966 50-123-4567\u202c',
      '\u200f050\u2011123\u20114567 ',
      '(050) 123.4567',
      '+966\u00a0(0)50\u00a0123\u00a04567',
      501234567,
    ],
    '+966501234567',
  );
  assert.equal(read(phone, '0521234567'), '+966521234567');
});

test('anything but a Saudi mobile number is refused', () => {
  assertAllRead(
    phone,
    ['12345', '0112345678', '+971501234567', '05012345678', '050123456', '+501234567', 'جوال'],
    'phone_invalid',
  );
});

test('a code is read in any digits, typed or pasted', () => {
  assertAllRead(code, ['123456', '١٢٣٤٥٦', '۱۲۳۴۵۶', ' 123 456 ', '\u200e123-456'], '123456');
  assertAllRead(code, ['12345', '1234567'], 'code_length');
});

test('an amount is read however it is typed', () => {
  assertAllRead(
    amount,
    [
      '15000.5',
      '15,000.50',
      '15 000.50',
      '15\u202f000.50',
      '١٥٬٠٠٠٫٥٠',
      '١٥،٠٠٠.٥',
      'SAR 15,000.50',
      'sr15000.50',
      '15,000.50 ر.س',
      '\u200f15,000.50\u00a0ر.س.\u200f',
      '15000.50 ريال',
      '15000.5 ﷼',
      '\u20c1 15,000.50',
      15000.5,
    ],
    '15000.50',
  );
  assertAllRead(amount, ['15000', '15,000', '15000.', '015000', 15000], '15000.00');
  assert.equal(read(amount, '.5'), '0.50');
});

test('an ambiguous or impossible amount is refused with its cause', () => {
  assertAllRead(amount, ['15,50', '1,5000', '0,500', '15.000,50', '15 50'], 'amount_grouping');
  assertAllRead(amount, ['15.000', '1.500.000', 0.1 + 0.2], 'amount_decimals');
  assertAllRead(amount, ['0', '0.00', 0], 'amount_zero');
  assertAllRead(amount, ['-5', '5-', '−5', -5], 'amount_negative');
  assertAllRead(amount, ['1e3', '15k', '$15', '.', 'SAR', 1e21], 'amount_not_number');
  assertAllRead(amount, ['10000000000', '9'.repeat(400)], 'amount_too_large');
  assertAllRead(amount, ['', '  ', null], 'required');
});

test('whatever the app shows as money reads back as the same halalas', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: limits.halalas }),
    fc.constantFrom('ar', 'en'),
    (halalas, locale) => {
      assert.equal(toHalalas(toDecimal(halalas)), halalas);
      assert.deepEqual(readAmount(formatMoney(toDecimal(halalas), locale)), { halalas });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a date must exist and be Gregorian', () => {
  assertAllRead(date, ['2024-02-29', '٢٠٢٤-٠٢-٢٩'], '2024-02-29');
  assertAllRead(
    date,
    ['2025-02-31', '2025-13-01', '01/02/2025', '2025-01-01T00:00:00Z'],
    'date_invalid',
  );
  assert.equal(read(date, '1446-07-01'), 'date_range');
});

test('text is tidied, and measured in characters', () => {
  assert.equal(read(personName, ' \u200fسارة \n  الحربي '), 'سارة الحربي');
  assert.equal(read(personName, '😀'.repeat(80)), '😀'.repeat(80));
  assert.equal(read(personName, 'س'), 'text_too_short');
  assert.equal(read(personName, 'س'.repeat(81)), 'text_too_long');
  assertAllRead(personName, ['a\0b', 'ab\ud83d'], 'text_characters');
  assert.equal(read(paragraphs(1, 20), 'one\r\ntwo\n'), 'one\ntwo');
  assert.equal(read(wholeNumber(1, 600), '١٢'), 12);
});

test('search takes Arabic spellings as one', () => {
  for (const [typed, stored] of [
    ['احمد', 'أحمد'],
    ['ابراهيم', 'إِبْرَاهِيم'],
    ['شقه 4', 'شقة ٤'],
    ['مصطفي', 'مصطفـــى'],
    ['villa', 'VILLA'],
  ]) {
    assert.equal(foldForSearch(typed), foldForSearch(stored));
  }
  assert.notEqual(foldForSearch('حمد'), foldForSearch('أحمد'));
});
