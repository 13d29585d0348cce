import { Badge } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { isPositive } from './wording';

export function InstallmentBadge({ installment: { status, overdue, paid } }) {
  const format = useFormat();
  const partial = status === 'unpaid' && isPositive(paid);
  const label = partial ? t('payments.partPaid') : format.label('installmentStatus', status);
  const look = partial ? 'partial' : status;
  return <Badge label={label} status={overdue ? 'overdue' : look} />;
}

export function PaymentBadge({ payment: { status } }) {
  return <Badge label={useFormat().label('confirmationStatus', status)} status={status} />;
}
