import { isolate } from 'rental-lease-management/rules/format';
import { Card, DetailRows } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { tenantOf } from '../leases/tenantOf';
import { isPositive, referenceLabel, unitsIn } from './wording';

export function PaymentFacts({ payment }) {
  const format = useFormat();
  const { party, amount, method, reference, note, landlordName, lines } = payment;
  const rows = [
    party === 'landlord'
      ? { label: format.label('role', 'tenant'), value: tenantOf(payment) }
      : { label: format.label('role', 'landlord'), value: landlordName && isolate(landlordName) },
    {
      label: t('payments.unit'),
      value: unitsIn(lines)
        .map((unit) => format.unit(unit))
        .join('\n'),
    },
    { label: t('payments.paidOn'), date: payment.paidOn },
    isPositive(amount) && { label: t('payments.method'), value: format.label('method', method) },
    reference && { label: referenceLabel(method), value: isolate(reference) },
    note && { label: t('payments.note'), value: isolate(note) },
  ];
  return (
    <Card>
      <DetailRows rows={rows} />
    </Card>
  );
}
