import { ListCard } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { PaymentBadge } from './badges';
import { tenantOf } from '../leases/tenantOf';
import { installmentName, isPositive } from './wording';

/** A confirmation in a list. One that waits shows what about it needs a closer look. */
export function PaymentCard({ payment, ...card }) {
  const format = useFormat();
  const { party, status, amount, dueAmount, waived, paidOn, installment, duplicateOf } = payment;
  const waits = status === 'under_review';
  const reason = payment.rejectReason ?? payment.reverseReason;
  const writeOff = !isPositive(amount);
  const name = installmentName(installment);
  const unit = format.unit(payment.unit);
  const differs = t('payments.differs', { amount: format.money(dueAmount) });
  const reused = waits && duplicateOf?.length > 0;
  return (
    <ListCard
      title={party === 'landlord' ? tenantOf(payment) : name}
      badge={<PaymentBadge payment={payment} />}
      lines={[
        {
          icon: 'office-building-outline',
          text: party === 'landlord' ? `${name} · ${unit}` : unit,
        },
        { icon: 'calendar-outline', text: `${t('payments.paidOn')}: ${format.date(paidOn)}` },
        waits && amount !== dueAmount && { icon: 'scale-balance', text: differs, color: 'amber' },
        reused && { icon: 'content-duplicate', text: t('review.reused'), color: 'red' },
        reason && { icon: 'alert-circle-outline', text: reason, color: 'red' },
      ]}
      amount={writeOff ? waived : amount}
      amountLabel={writeOff ? t('payments.waived') : format.label('method', payment.method)}
      amountColor={waits || status === 'approved' ? undefined : 'muted'}
      action={t('common.details')}
      {...card}
    />
  );
}
