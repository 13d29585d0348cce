import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { formatFigure } from 'rental-lease-management/rules/format';
import { confirmationBy } from 'rental-lease-management/rules/schemas/confirmation';
import { useServerForm } from '../../components';
import { t } from '../../locales';
import { showToast } from '../../utils/toast';

/** What this side has sent on the installment, oldest first. Unknown while offline. */
export const ownAttempts = ({ attempts, party }) =>
  attempts?.filter(({ source }) => source === party);

/**
 * The form of a new payment, for either side. Its draft holds `sentBefore`, the number of attempts
 * that there were when it was begun. If there are more now, the draft has had its turn: it is
 * dropped, and the payment that it became is opened if that still stands.
 */
export function usePaymentForm(installment, { defaults, toInput, doneText }) {
  const navigation = useNavigation();
  const { id, party, balance, payable } = installment;
  const sent = ownAttempts(installment);
  const today = todayInRiyadh();
  // The reply and a refetch can both bring the news, and only the first may leave the screen.
  const open = (payment) =>
    navigation.isFocused() && navigation.replace('Payment', { id: payment.id });

  const form = useServerForm({
    draft: `payment:${id}`,
    url: '/confirmations',
    schema: confirmationBy({ party, today }),
    defaults: {
      amount: formatFigure(balance),
      paidOn: today,
      note: '',
      receiptPath: null,
      sentBefore: sent?.length ?? null,
      ...defaults,
    },
    toInput: (values) => ({ ...values, installmentId: id, ...toInput?.(values) }),
    doneText,
    onDone: open,
  });

  const reconcile = useEffectEvent(async () => {
    const sentBefore = form.getValues('sentBefore');
    if (sentBefore === null) form.setValue('sentBefore', sent.length);
    const overtaken = sent.length > (sentBefore ?? sent.length);
    if (overtaken || !payable) await form.discard();
    const latest = sent.at(-1);
    if (latest?.status === 'under_review' || (overtaken && latest.status === 'approved')) {
      if (overtaken) showToast(t('payments.arrived'));
      open(latest);
    }
  });
  const known = form.ready && Boolean(sent);
  useEffect(() => void (known && reconcile()), [known, payable]);

  return form;
}
