import { useWatch } from 'react-hook-form';
import { ledgerOfSchedule, openBalancesThrough } from 'rental-lease-management/rules/effects';
import { sumOf, toDecimal } from 'rental-lease-management/rules/money';
import { paidThroughBy } from 'rental-lease-management/rules/schemas/ledger';
import { DateField, FormSubmit, Notice, Sheet, Text, useServerForm } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { paidThroughRecording } from '../../services/api/installments';
import { useToday } from '../../services/device/today';
import { installmentNames } from '../payments/wording';

function openThrough(schedule, date) {
  const rows = date ? openBalancesThrough(ledgerOfSchedule(schedule), date) : [];
  return { rows, amount: toDecimal(sumOf(rows, ({ balance }) => balance)) };
}

function previewText(date, { rows, amount }, format) {
  if (!date) return t('review.paidThroughChoose');
  if (rows.length === 0) return t('review.paidThroughNone');
  const installments = installmentNames(rows);
  return t('review.paidThroughPreview', { installments, amount: format.money(amount) });
}

/**
 * For a lease that began before the landlord joined: records its past rent in one step. It starts
 * with no date, since today would mark real arrears paid.
 */
export function PaidThroughSheet({ schedule, onClose }) {
  const format = useFormat();
  const today = useToday();
  const form = useServerForm({
    ...paidThroughRecording(schedule.lease.id),
    schema: paidThroughBy(today),
    defaults: { date: '' },
    toInput: ({ date }) => ({ date, expectedAmount: openThrough(schedule, date).amount }),
    doneText: t('review.paidThroughDone'),
    onDone: onClose,
  });
  const date = useWatch({ control: form.control, name: 'date' });
  const open = openThrough(schedule, date);
  const none = open.rows.length === 0;
  // The key holds the button back again whenever the sum changes under it.
  const footer = (
    <FormSubmit
      key={open.amount}
      form={form}
      title={t('review.paidThroughSubmit')}
      disabled={none}
    />
  );
  return (
    <Sheet visible title={t('review.paidThrough')} onClose={onClose} footer={footer}>
      <Text color="secondary">{t('review.paidThroughHint')}</Text>
      <DateField form={form} name="date" label={t('review.paidThroughDate')} max={today} />
      <Notice tone={none ? 'blue' : 'green'} text={previewText(date, open, format)} />
    </Sheet>
  );
}
