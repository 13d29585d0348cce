import { useWatch } from 'react-hook-form';
import { LAST_PERIODS } from 'rental-lease-management/rules/enums';
import { toDecimal, toHalalas } from 'rental-lease-management/rules/money';
import { isEvenTerm, leaseSchedule } from 'rental-lease-management/rules/schedule';
import { leaseTerms } from 'rental-lease-management/rules/schemas/lease';
import { ChoiceField, DateText, Notice } from '../../../components';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { PaymentTable } from '../PaymentTable';

export const renderDueDate = ({ dueDate }) => <DateText value={dueDate} />;

/** The installments that the form's terms give, after the choice that an uneven term needs. */
export function SchedulePreview({ form }) {
  const format = useFormat();
  const values = useWatch({ control: form.control });
  const { data: terms } = leaseTerms.safeParse({ ...values, lastPeriod: 'full' });
  if (!terms) return <Notice icon="calendar-month-outline" text={t('leases.previewHint')} />;

  const scheduleFor = (lastPeriod) =>
    leaseSchedule({ ...terms, rentAmount: toHalalas(terms.rentAmount), lastPeriod });
  const even = isEvenTerm(terms);
  const option = (value) => ({
    value,
    label: t(`leases.lastPeriods.${value}`),
    text: t('leases.lastPayment', {
      amount: format.money(toDecimal(Math.max(0, scheduleFor(value).at(-1).amount))),
    }),
  });
  const rows = (even || values.lastPeriod) && scheduleFor(even ? null : values.lastPeriod);
  return (
    <>
      {!even && (
        <ChoiceField
          cards
          form={form}
          name="lastPeriod"
          label={t('leases.lastPeriod')}
          hint={t('leases.lastPeriodHint')}
          options={LAST_PERIODS.map(option)}
        />
      )}
      {rows && rows.at(-1).amount > 0 && (
        <PaymentTable title={t('leases.preview')} rows={rows} renderWhen={renderDueDate} />
      )}
    </>
  );
}
