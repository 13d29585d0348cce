import { formatFigure } from 'rental-lease-management/rules/format';
import { ReasonNotice } from '../../core/payments/notices';
import { PaymentForm, PaymentFormLoader } from '../../core/payments/PaymentForm';
import { usePaymentForm } from '../../core/payments/usePaymentForm';
import { t } from '../../locales';

const prefillFrom = ({ amount, paidOn, method, note, receiptPath }) => ({
  amount: formatFigure(amount),
  paidOn,
  method,
  note: note ?? '',
  receiptPath,
});

function ConfirmForm({ title, installment }) {
  const last = installment.attempts?.at(-1);
  const again = ['rejected', 'withdrawn'].includes(last?.status);
  const form = usePaymentForm(installment, {
    defaults: again ? prefillFrom(last) : { method: 'bank_transfer' },
    doneText: t('payments.sent'),
  });
  return (
    <PaymentForm
      {...{ form, installment, title }}
      submitTitle={t('payments.send')}
      intro={last && <ReasonNotice payment={last} />}
    />
  );
}

export default function ConfirmPaymentScreen({ route }) {
  const title = t('payments.confirmTitle');
  return <PaymentFormLoader id={route.params.id} title={title} Form={ConfirmForm} />;
}
