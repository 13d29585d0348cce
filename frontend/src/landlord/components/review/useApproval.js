import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { ledgerOfSchedule, paymentEffect } from 'rental-lease-management/rules/effects';
import { formatFigure } from 'rental-lease-management/rules/format';
import { readAmount, toDecimal } from 'rental-lease-management/rules/money';
import { useServerForm } from '../../../components';
import { useSchedulesToPay } from '../../../services/api/installments';
import { isConflict, paymentDecision } from '../../../services/api/payments';

/** What approving does with each choice of shortfall: the server's word, unless it is corrected. */
function effectsOf(payment, ledgers, { amount, paidOn }) {
  const { halalas } = readAmount(amount);
  if (!halalas) return null;
  if (toDecimal(halalas) === payment.amount && paidOn === payment.paidOn) return payment.effects;
  const installmentIds = payment.lines.map(({ installmentId }) => installmentId);
  const held = new Set(ledgers.flatMap(({ installments }) => installments.map(({ id }) => id)));
  if (!installmentIds.every((id) => held.has(id))) return null;
  const effectWith = (shortfall) =>
    paymentEffect(ledgers, { installmentIds, amount: halalas, paidOn, shortfall });
  return { keep: effectWith('keep'), waive: effectWith('waive') };
}

/**
 * The form of an approval, with the `amount` and `effects` that it stands at. The schedules that a
 * correction is worked out on are fetched only while `correcting`.
 */
export function useApproval(payment, { correcting, onDone, onConflict }) {
  const { query: schedules } = useSchedulesToPay(correcting && payment.leaseId);
  const ledgers = useMemo(
    () => schedules.data?.items.map(ledgerOfSchedule) ?? [],
    [schedules.data],
  );
  const form = useServerForm({
    ...paymentDecision(payment.id),
    defaults: { amount: formatFigure(payment.amount), paidOn: payment.paidOn, shortfall: null },
    toInput: (values) => ({
      ...values,
      // An emptied field is a slip, which the schema would take for no correction.
      amount: values.amount.trim() || '0',
      status: 'approved',
      expectedBalance: payment.dueAmount,
      expectedEffect: effectsOf(payment, ledgers, values)?.[values.shortfall ?? 'keep'].key,
    }),
    onDone,
    // A correction stays open over its new preview, so that it needn't be typed again.
    onError(error) {
      const closes = isConflict(error) && !correcting;
      if (closes) onConflict(error);
      return closes;
    },
  });
  const { amount, paidOn, shortfall } = useWatch({ control: form.control });
  const { halalas } = readAmount(amount);
  return {
    form,
    schedules,
    shortfall,
    amount: halalas ? toDecimal(halalas) : null,
    effects: effectsOf(payment, ledgers, { amount, paidOn }),
    approve(choice = null) {
      if (form.busy) return;
      form.setValue('shortfall', choice);
      form.submit();
    },
  };
}
