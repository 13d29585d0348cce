import { renewedRows } from 'rental-lease-management/rules/payment-table';
import { Notice } from '../../../components';
import { t } from '../../../locales';
import { useSchedule } from '../../../services/api/installments';

/** A renewed lease's charges may recur, like VAT, or not, like a repair. So the landlord is asked. */
export function LastTablePrompt({ renewed, startDate, onRows }) {
  const rows = useSchedule(renewed.id).data?.items;
  const action = rows && {
    title: t('tables.useLast'),
    onPress: () => onRows(renewedRows(rows, renewed.startDate, startDate)),
  };
  return <Notice tone="amber" text={t('tables.lastWasEdited')} action={action} />;
}
