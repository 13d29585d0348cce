import assert from 'node:assert/strict';
import { test } from 'node:test';
import { installmentNumbers } from '../text/installment-names.js';

for (const [seqs, arabic, english] of [
  [[4], 'الدفعة 4', 'installment 4'],
  [[3, 2], 'الدفعتان 2 و3', 'installments 2 and 3'],
  [[2, 3, 4], 'الدفعات من 2 إلى 4', 'installments 2 to 4'],
  [[12, 1, 2, 3, 10], 'الدفعات من 1 إلى 3 و10 و12', 'installments 1 to 3, 10 and 12'],
]) {
  test(`${seqs} is written as ${english}`, () => {
    assert.equal(installmentNumbers(seqs, 'ar'), arabic);
    assert.equal(installmentNumbers(seqs, 'en'), english);
  });
}
