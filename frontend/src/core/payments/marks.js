import { toDecimal, toHalalas } from 'rental-lease-management/rules/money';
import { t } from '../../locales';

/** How `amount` differs from `due`: `{kind, amount}`, or null where it doesn't. */
export function differenceOf(amount, due) {
  const gap = toHalalas(amount) - toHalalas(due);
  if (gap === 0) return null;
  return { kind: gap < 0 ? 'short' : 'over', amount: toDecimal(Math.abs(gap)) };
}

/** What a payment shares with its twins: 'receipt', 'reference' or both. */
export const sharedWith = (twins) =>
  ['receipt', 'reference'].filter((what) => twins.some(({ by }) => by.includes(what)));

/** What needs a closer look in a waiting payment, in a word or two each, the gravest first. */
export function marksOf({ status, amount, dueAmount, duplicateOf, twins, farDate }, format) {
  if (status !== 'under_review') return [];
  // A list's row knows that there are twins, but not what they share.
  const repeats = twins ? sharedWith(twins) : (duplicateOf ?? []).slice(0, 1).map(() => 'twin');
  const difference = differenceOf(amount, dueAmount);
  return [
    ...repeats.map((what) => ({ label: t(`review.marks.${what}`), tone: 'red' })),
    difference && {
      label: t(`review.marks.${difference.kind}`, { amount: format.money(difference.amount) }),
      tone: 'amber',
    },
    farDate && { label: t('review.marks.farDate'), tone: 'amber' },
  ].filter(Boolean);
}
