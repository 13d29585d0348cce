import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearch } from '../search.js';

const FOUND = [
  ['احمد', 'أحمد'],
  ['عبدالرحمن', 'عبد الرحمن'],
  ['عبد الرحمن', 'عبدالرحمن'],
  ['ابوبكر', 'أبو بكر'],
  ['نورالدين', 'نور الدين'],
  ['شقة 5', 'شقه ٥'],
  ['شقة 5', 'شقة05'],
  ['12-b', 'B/12'],
  ['١٥٬٠٠٠', '15000.00'],
  ['15,000.5', '15000.50'],
  ['3333', '3333.33'],
  ['12', 'RV-000012'],
  ['rv-000012', 'RV-000012'],
  ['050 12', '0501234567'],
  ['00966501234567', '0501234567'],
  ['501234567', '0501234567'],
  ['884213', 'FT25884213X', 'ref 25884213'],
  ['  ', 'anything'],
];

const MISSED = [
  ['شقة 5', 'شقة 15'],
  ['شقة 5', 'شقة 4', '0555555555'],
  ['شقة 05', 'شقة 4', '0555555555'],
  ['15000', '150000.00'],
  ['50', '15000.50'],
  ['حمد', 'صالح مدني'],
  ['_', 'a'],
];

test('typed words find what people mean by them, and no more', () => {
  for (const [typed, ...texts] of FOUND) assert.ok(matchesSearch(typed, ...texts), typed);
  for (const [typed, ...texts] of MISSED) assert.ok(!matchesSearch(typed, ...texts), typed);
});
