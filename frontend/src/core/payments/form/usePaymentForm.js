import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { formatFigure } from 'rental-lease-management/rules/format';
import { confirmationBy } from 'rental-lease-management/rules/schemas/confirmation';
import { useServerForm } from '../../../components';
import { t } from '../../../locales';
import { useSchedulesToPay } from '../../../services/api/installments';
import { paymentCreation } from '../../../services/api/payments';
import { useToday } from '../../../services/device/today';
import { showToast } from '../../../utils/toast';
import { accountOf, planOf } from './paymentPlan';

export const takesReference = (method) => method !== 'cash';

/**
 * A draft holds `sentBefore`, how many payments this side had made on the installment when it was
 * begun. If there are more now, the draft has had its turn: it is dropped, and the payment that it
 * became is opened if that still stands.
 */
function useDraftCheck(form, { sent, payable, open, onRestart }) {
  const check = useEffectEvent(async () => {
    const sentBefore = form.getValues('sentBefore');
    if (sentBefore === null) form.setValue('sentBefore', sent.length);
    const overtaken = sent.length > (sentBefore ?? sent.length);
    if (overtaken || !payable) await form.discard();
    const latest = sent.at(-1);
    if (latest?.status === 'under_review' || (overtaken && latest.status === 'approved')) {
      if (overtaken) showToast(t('payments.arrived'));
      open(latest);
    } else if (overtaken) {
      onRestart();
    }
  });
  const count = form.ready && !form.busy ? sent?.length : undefined;
  useEffect(() => void (count !== undefined && check()), [count, payable]);
}

/**
 * The form of a new payment, for either side, with `planFor(values)` and `schedules`, the query
 * behind that. `toInput(values, plan)` adds to its body.
 */
export function usePaymentForm({ installment, onRestart }, { defaults, toInput, ...options }) {
  const navigation = useNavigation();
  const today = useToday();
  const { id, leaseId, party, balance, payable, attempts: payments } = installment;
  const { query, schedules } = useSchedulesToPay(leaseId);
  const account = useMemo(() => accountOf(schedules), [schedules]);
  const planFor = (values) => planOf(installment, account, values);
  // Unknown while offline.
  const sent = payments?.filter(({ source }) => source === party);
  // The reply and a refetch can both bring the news, and only the first may leave the screen.
  const open = (payment) =>
    navigation.isFocused() && navigation.replace('Payment', { id: payment.id });

  const form = useServerForm({
    ...paymentCreation,
    ...options,
    draft: `payment:${id}`,
    schema: confirmationBy({ party, today }),
    defaults: {
      amount: formatFigure(balance),
      alsoIds: [],
      paidOn: today,
      reference: '',
      note: '',
      receiptPath: null,
      sentBefore: sent?.length ?? null,
      ...defaults,
    },
    toInput(values) {
      const plan = planFor(values);
      return {
        ...values,
        installmentIds: plan.named.map((each) => each.id),
        reference: takesReference(values.method) ? values.reference : '',
        ...toInput?.(values, plan),
      };
    },
    onDone: open,
  });
  useDraftCheck(form, { sent, payable, open, onRestart });

  return { ...form, planFor, payable: account.payable, schedules: query };
}
