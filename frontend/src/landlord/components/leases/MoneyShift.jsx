import { sumOf, toDecimal, toHalalas } from 'rental-lease-management/rules/money';
import { Notice } from '../../../components';
import { installmentNames, isPositive } from '../../../core/payments/wording';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';

/** Says where an action would move money that is already paid. */
export function MoneyShift({ effect: { covers, reopens, credit = '0.00' } }) {
  const format = useFormat();
  const sentence = (key, rows) =>
    rows.length > 0 &&
    t(key, {
      installments: installmentNames(rows),
      amount: format.money(toDecimal(sumOf(rows, ({ amount }) => toHalalas(amount)))),
    });
  const lines = [
    sentence('leases.movesOnto', covers),
    sentence('leases.movesOff', reopens),
    isPositive(credit) && t('leases.leavesCredit', { amount: format.money(credit) }),
  ].filter(Boolean);
  return lines.length > 0 && <Notice icon="swap-horizontal" text={lines.join('\n')} />;
}
