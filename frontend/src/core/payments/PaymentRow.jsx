import { isolate } from 'rental-lease-management/rules/format';
import { Badge, CompactRow } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { tenantOf } from '../leases/tenantOf';
import { PaymentBadge } from './badges';
import { marksOf } from './marks';
import { useOpenPayment } from './opening';
import { installmentName, paymentName, purposeOf, shownAmount, stands, unitsOf } from './wording';

function wordsOf(payment) {
  const { party, lines } = payment;
  const only = lines.length === 1 && lines[0];
  const units = unitsOf(payment);
  if (party === 'landlord') {
    return {
      title: tenantOf(payment),
      text: `${units} · ${only ? purposeOf(only) : paymentName(payment)}`,
    };
  }
  return {
    title: `${only ? installmentName(only) : paymentName(payment)} · ${units}`,
    text: only && purposeOf(only),
  };
}

/**
 * A payment in a list. For its landlord, a waiting one's badge is the gravest thing that is odd
 * about it. `reviewParams` go to Review.
 */
export function PaymentRow({ payment, reviewParams }) {
  const format = useFormat();
  const open = useOpenPayment();
  const [mark] = payment.party === 'landlord' ? marksOf(payment, format) : [];
  const reason = payment.rejectReason ?? payment.reverseReason;
  const { amount, waiver } = shownAmount(payment);
  const own = waiver && stands(payment) ? { label: t('payments.exempted'), tone: 'purple' } : mark;
  return (
    <CompactRow
      {...wordsOf(payment)}
      date={payment.paidOn}
      remark={reason && isolate(reason)}
      remarkColor="red"
      amount={amount}
      amountColor={stands(payment) ? 'text' : 'muted'}
      badge={own ? <Badge {...own} /> : <PaymentBadge payment={payment} />}
      onPress={() => open(payment, reviewParams)}
    />
  );
}
