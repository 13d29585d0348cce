import { useNavigation } from '@react-navigation/native';
import { formatFigure } from 'rental-lease-management/rules/format';
import { PaymentForm } from '../../core/payments/form/PaymentForm';
import { PaymentFormLoader } from '../../core/payments/form/PaymentFormLoader';
import { usePaymentForm } from '../../core/payments/form/usePaymentForm';
import { ReasonNotice } from '../../core/payments/notices';
import { t } from '../../locales';

const valuesOf = ({ amount, paidOn, method, reference, note, receiptPath, lines }, ownId) => ({
  amount: formatFigure(amount),
  alsoIds: lines.map(({ installmentId }) => installmentId).filter((id) => id !== ownId),
  paidOn,
  method,
  reference: reference ?? '',
  note: note ?? '',
  receiptPath,
});

/** It starts blank, unless `again` names the earlier payment that is to be sent again. */
function ConfirmForm({ title, again, ...subject }) {
  const navigation = useNavigation();
  const { installment } = subject;
  const { rejection, attempts: payments } = installment;
  const earlier = payments?.find(({ id }) => id === again);
  const form = usePaymentForm(subject, {
    defaults: { method: 'bank_transfer' },
    prefill: earlier && valuesOf(earlier, installment.id),
    doneText: t('payments.sent'),
  });
  const isBlank = !form.formState.isDirty && !form.restored;
  const sendAgain = {
    title: t('payments.resubmit'),
    onPress() {
      navigation.setParams({ again: rejection.confirmationId });
      subject.onRestart();
    },
  };
  return (
    <PaymentForm
      {...{ form, installment, title }}
      submitTitle={t('payments.send')}
      intro={
        <ReasonNotice rejectReason={rejection?.reason} action={isBlank && payments && sendAgain} />
      }
    />
  );
}

export default function ConfirmPaymentScreen({ route: { params } }) {
  const title = t('payments.confirmTitle');
  return <PaymentFormLoader id={params.id} again={params.again} title={title} Form={ConfirmForm} />;
}
