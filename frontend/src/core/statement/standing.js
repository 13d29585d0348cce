import { toHalalas } from 'rental-lease-management/rules/money';

/** A signed balance as who it favours and a plain amount, since a minus sign tells few people that. */
export function standingOf(balance) {
  const halalas = toHalalas(balance);
  const amount = balance.replace('-', '');
  if (halalas === 0) return { name: 'settled', amount };
  return { name: halalas > 0 ? 'owed' : 'ahead', amount };
}
