import { isolate } from 'rental-lease-management/rules/format';
import { CompactRow } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { tenantOf } from '../leases/tenantOf';
import { InstallmentBadge } from './badges';
import { useOpenInstallment } from './opening';
import { installmentName, isPositive, lateness, purposeOf } from './wording';

function remarksOn({ amount, paid, waived, balance, overdue, daysLate, rejection }, format) {
  const share = { paid: format.money(paid), amount: format.money(amount) };
  return [
    overdue && lateness({ daysLate }),
    rejection && t('payments.rejectedBecause', { reason: isolate(rejection.reason) }),
    isPositive(paid) && isPositive(balance) && t('payments.paidOf', share),
    isPositive(waived) && `${t('payments.waived')}: ${format.money(waived)}`,
  ];
}

/** An installment in a list. Outside its own schedule, it also says whose it is. */
export function InstallmentRow({ installment, inSchedule, onPress }) {
  const format = useFormat();
  const open = useOpenInstallment();
  const { party, unit, dueDate, amount, balance, status, overdue, rejection } = installment;
  const whose = inSchedule
    ? []
    : [party === 'landlord' && tenantOf(installment), format.unit(unit)];
  return (
    <CompactRow
      title={[installmentName(installment), ...whose].filter(Boolean).join(' · ')}
      text={purposeOf(installment)}
      date={dueDate}
      remark={remarksOn(installment, format).filter(Boolean).join(' · ')}
      remarkColor={overdue || rejection ? 'red' : 'secondary'}
      amount={isPositive(balance) ? balance : amount}
      amountColor={status === 'cancelled' ? 'muted' : 'text'}
      badge={<InstallmentBadge installment={installment} />}
      onPress={onPress ?? (() => open(installment))}
    />
  );
}
