// What a statement's lines are called, on screen and in its PDF.
import { formatUnit, isolate, leftToRight } from './format.js';
import { installmentNumbers, installmentPurpose } from './text/installment-names.js';
import { inLanguage, label } from './text/labels.js';

const TITLES = {
  due: ['استحقاق', 'Due'],
  payment: ['سداد', 'Payment'],
  waiver: ['إعفاء', 'Waiver'],
  reversal: ['إلغاء اعتماد سداد', 'Approval reversed'],
  refund: ['استرداد رصيد', 'Credit refunded'],
  refund_reversal: ['إلغاء استرداد', 'Refund reversed'],
  move_in: ['رصيد منقول من عقد آخر', 'Credit from another lease'],
  move_out: ['رصيد منقول إلى عقد آخر', 'Credit to another lease'],
  move_reversal: ['إلغاء نقل رصيد', 'Credit move reversed'],
};

export const STATEMENT_KINDS = Object.keys(TITLES);

const joined = (parts) => parts.filter(Boolean).join(' · ');

/** `{title, detail, references}` of a line. One with no `kind` is a payment under review. */
export function statementLineText(line, locale) {
  const { kind = 'payment', installments, method, reference, documentNumber, otherUnit } = line;
  const title = inLanguage(TITLES[kind], locale);
  const seqs = installments.map(({ seq }) => seq);
  const numbers = seqs.length > 0 && installmentNumbers(seqs, locale);
  if (kind === 'due') {
    const named = inLanguage([`${title} ${numbers}`, `${title}: ${numbers}`], locale);
    return { title: named, detail: installmentPurpose(installments[0], locale) };
  }
  const detail = joined([
    otherUnit && formatUnit(otherUnit),
    numbers,
    method && method !== 'other' && label('method', method, locale),
  ]);
  const references = joined([
    reference && `${inLanguage(['المرجع', 'Ref.'], locale)} ${isolate(reference)}`,
    documentNumber && leftToRight(documentNumber),
  ]);
  return { title, detail: detail.replace(/^[a-z]/, (letter) => letter.toUpperCase()), references };
}
