import { useWatch } from 'react-hook-form';
import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { ledgerOfSchedule, openBalancesThrough } from 'rental-lease-management/rules/effects';
import { sumOf, toDecimal } from 'rental-lease-management/rules/money';
import { paidThroughBy } from 'rental-lease-management/rules/schemas/ledger';
import { DateField, FormSubmit, Notice, Sheet, Text, useServerForm } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { installmentNames } from '../payments/wording';

/** For a lease that began before the landlord joined: records its past rent in one step. */
export function PaidThroughSheet({ schedule, onClose }) {
  const format = useFormat();
  const today = todayInRiyadh();
  const form = useServerForm({
    url: `/leases/${schedule.lease.id}/paid-through`,
    schema: paidThroughBy(today),
    defaults: { date: today },
    doneText: t('review.paidThroughDone'),
    onDone: onClose,
  });
  const date = useWatch({ control: form.control, name: 'date' });
  const open = openBalancesThrough(ledgerOfSchedule(schedule), date);
  const none = open.length === 0;
  const preview = none
    ? t('review.paidThroughNone')
    : t('review.paidThroughPreview', {
        installments: installmentNames(open),
        amount: format.money(toDecimal(sumOf(open, ({ balance }) => balance))),
      });
  const footer = <FormSubmit form={form} title={t('review.paidThroughSubmit')} disabled={none} />;
  return (
    <Sheet visible title={t('review.paidThrough')} onClose={onClose} footer={footer}>
      <Text color="secondary">{t('review.paidThroughHint')}</Text>
      <DateField form={form} name="date" label={t('review.paidThroughDate')} max={today} />
      <Notice tone={none ? 'blue' : 'green'} text={preview} />
    </Sheet>
  );
}
