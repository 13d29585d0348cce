import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ledgerOfSchedule, moveEffect } from 'rental-lease-management/rules/effects';
import { formatFigure } from 'rental-lease-management/rules/format';
import { readAmount, toHalalas } from 'rental-lease-management/rules/money';
import { newCreditMove as moveSchema } from 'rental-lease-management/rules/schemas/ledger';
import {
  AmountField,
  ChoiceField,
  FormSubmit,
  Notice,
  Sheet,
  useServerForm,
} from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { useSchedule } from '../../services/api/installments';
import { newCreditMove } from '../../services/api/ledger';
import { UnsureCredit } from './UnsureCredit';
import { shiftLines } from './wording';

function effectOn(schedule, typedAmount) {
  const { halalas } = readAmount(typedAmount ?? '');
  return schedule && halalas ? moveEffect(ledgerOfSchedule(schedule), halalas) : null;
}

function Preview({ effect }) {
  const format = useFormat();
  const lines = [
    ...shiftLines(effect, format),
    toHalalas(effect.credit) > 0 &&
      t('credit.effect.stays', { amount: format.money(effect.credit) }),
  ];
  return <Notice tone="green" text={lines.filter(Boolean).join('\n')} />;
}

/** Moves up to `available` of a lease's credit to one of the same tenant's `otherLeases`. */
export function MoveSheet({ lease, available, otherLeases, onClose }) {
  const format = useFormat();
  const [target, setTarget] = useState(otherLeases.length === 1 ? otherLeases[0].id : '');
  const { data: schedule } = useSchedule(target);
  const form = useServerForm({
    ...newCreditMove(lease.id),
    schema: moveSchema,
    defaults: { toLeaseId: target, amount: formatFigure(available) },
    toInput: (values) => ({ ...values, expectedEffect: effectOn(schedule, values.amount)?.key }),
    doneText: t('credit.moveDone'),
    onDone: onClose,
  });
  const [toLeaseId, amount] = useWatch({ control: form.control, name: ['toLeaseId', 'amount'] });
  if (toLeaseId !== target) setTarget(toLeaseId);

  const effect = effectOn(schedule, amount);
  const fits = effect && readAmount(amount).halalas <= toHalalas(available);
  const options = otherLeases.map(({ id, unit, startDate, endDate, remaining }) => ({
    value: id,
    label: format.unit(unit),
    text: [
      format.period(startDate, endDate),
      format.hijriPeriod(startDate, endDate),
      t('credit.remaining', { amount: format.money(remaining) }),
    ].join('\n'),
  }));
  const awaitsPreview = Boolean(target) && !schedule;
  return (
    <Sheet
      visible
      title={t('credit.moveTitle')}
      onClose={onClose}
      footer={
        <>
          {fits && <Preview effect={effect} />}
          <FormSubmit form={form} title={t('credit.moveSubmit')} disabled={awaitsPreview} />
        </>
      }
    >
      <UnsureCredit lease={lease} />
      <AmountField
        form={form}
        name="amount"
        label={t('credit.amount')}
        hint={t('credit.atMost', { amount: format.money(available) })}
      />
      <ChoiceField
        cards
        form={form}
        name="toLeaseId"
        label={t('credit.moveTo')}
        options={options}
      />
    </Sheet>
  );
}
