import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountInWords } from '../src/pdf/amount-in-words.js';

const ARABIC = [
  [15_000_00, 'خمسة عشر ألف ريال سعودي'],
  [2_000_50, 'ألفا ريال سعودي وخمسون هللة'],
  [1, 'هللة واحدة'],
  [1_02, 'ريال سعودي واحد وهللتان'],
  [2_08, 'ريالان سعوديان وثماني هللات'],
  [10_21, 'عشرة ريالات سعودية وإحدى وعشرون هللة'],
  [11_12, 'أحد عشر ريالًا سعوديًا واثنتا عشرة هللة'],
  [100_00, 'مائة ريال سعودي'],
  [102_00, 'مائة ريال سعودي وريالان سعوديان'],
  [200_00, 'مائتا ريال سعودي'],
  [205_00, 'مائتان وخمسة ريالات سعودية'],
  [1_000_00, 'ألف ريال سعودي'],
  [1_200_00, 'ألف ومائتا ريال سعودي'],
  [2_741_94, 'ألفان وسبعمائة وواحد وأربعون ريالًا سعوديًا وأربع وتسعون هللة'],
  [3_333_37, 'ثلاثة آلاف وثلاثمائة وثلاثة وثلاثون ريالًا سعوديًا وسبع وثلاثون هللة'],
  [12_500_00, 'اثنا عشر ألفًا وخمسمائة ريال سعودي'],
  [60_000_00, 'ستون ألف ريال سعودي'],
  [101_000_00, 'مائة ألف وألف ريال سعودي'],
  [102_000_00, 'مائة ألف وألفا ريال سعودي'],
  [105_000_00, 'مائة وخمسة آلاف ريال سعودي'],
  [200_000_00, 'مائتا ألف ريال سعودي'],
  [2_000_000_00, 'مليونا ريال سعودي'],
  [2_250_000_00, 'مليونان ومائتان وخمسون ألف ريال سعودي'],
  [3_011_000_000_00, 'ثلاثة مليارات وأحد عشر مليون ريال سعودي'],
];

for (const [amount, words] of ARABIC) {
  test(`${amount} halalas in Arabic`, () => {
    assert.equal(amountInWords(amount, 'ar'), `فقط ${words} لا غير`);
  });
}

test('no two amounts read the same', () => {
  const amounts = Array.from({ length: 120_000 }, (_, index) => (index + 1) * 100);
  assert.equal(new Set(amounts.map((amount) => amountInWords(amount, 'ar'))).size, amounts.length);
});

test('amounts in English', () => {
  assert.equal(amountInWords(15_000_00, 'en'), 'Fifteen thousand Saudi riyals only');
  assert.equal(amountInWords(1_50, 'en'), 'One Saudi riyal and fifty halalas only');
  assert.equal(amountInWords(1, 'en'), 'One halala only');
});
