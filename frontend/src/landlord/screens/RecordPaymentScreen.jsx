import { PaymentForm } from '../../core/payments/form/PaymentForm';
import { PaymentFormLoader } from '../../core/payments/form/PaymentFormLoader';
import { usePaymentForm } from '../../core/payments/form/usePaymentForm';
import { t } from '../../locales';

function RecordForm({ title, ...subject }) {
  const form = usePaymentForm(subject, {
    defaults: { method: 'cash', shortfall: null },
    toInput: ({ shortfall }, { due, isShort, effect }) => ({
      shortfall: isShort ? shortfall : null,
      expectedBalance: due,
      expectedEffect: effect?.key,
    }),
    doneText: t('review.recorded'),
  });
  const { installment } = subject;
  return <PaymentForm {...{ form, installment, title }} submitTitle={t('review.record')} />;
}

export default function RecordPaymentScreen({ route }) {
  const title = t('review.recordTitle');
  return <PaymentFormLoader id={route.params.id} title={title} Form={RecordForm} />;
}
