import { Card, DetailRows } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { tenantOf } from '../leases/tenantOf';
import { isPositive } from './wording';

export function PaymentFacts({ payment }) {
  const format = useFormat();
  const { party, installment, amount, waived } = payment;
  const other = party === 'landlord' ? 'tenant' : 'landlord';
  const rows = [
    {
      label: format.label('role', other),
      value: other === 'tenant' ? tenantOf(payment) : payment.landlordName,
    },
    { label: t('payments.dueDate'), date: installment.dueDate },
    { label: t('payments.paidOn'), date: payment.paidOn },
    isPositive(amount) && {
      label: t('payments.method'),
      value: format.label('method', payment.method),
    },
    isPositive(waived) && { label: t('payments.waived'), amount: waived },
    { label: t('payments.installmentBalance'), amount: installment.balance },
    { label: t('payments.note'), value: payment.note },
  ];
  return (
    <Card>
      <DetailRows rows={rows} />
    </Card>
  );
}
