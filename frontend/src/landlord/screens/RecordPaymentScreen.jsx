import { useWatch } from 'react-hook-form';
import { SHORTFALLS } from 'rental-lease-management/rules/enums';
import { readAmount, toHalalas } from 'rental-lease-management/rules/money';
import { ChoiceField } from '../../components';
import { PaymentForm, PaymentFormLoader } from '../../core/payments/PaymentForm';
import { usePaymentForm } from '../../core/payments/usePaymentForm';
import { t } from '../../locales';

function RecordForm({ title, installment }) {
  const { balance } = installment;
  function isShort(typed) {
    const { halalas } = readAmount(typed);
    return halalas > 0 && halalas < toHalalas(balance);
  }
  const form = usePaymentForm(installment, {
    defaults: { method: 'cash', shortfall: null },
    toInput: ({ amount, shortfall }) => ({
      expectedBalance: balance,
      shortfall: isShort(amount) ? shortfall : null,
    }),
    doneText: t('review.recorded'),
  });
  const amount = useWatch({ control: form.control, name: 'amount' });
  return (
    <PaymentForm {...{ form, installment, title }} submitTitle={t('review.record')}>
      {isShort(amount) && (
        <ChoiceField
          form={form}
          name="shortfall"
          label={t('review.shortfallQuestion')}
          options={SHORTFALLS.map((value) => ({ value, label: t(`review.shortfall.${value}`) }))}
        />
      )}
    </PaymentForm>
  );
}

export default function RecordPaymentScreen({ route }) {
  const title = t('review.recordTitle');
  return <PaymentFormLoader id={route.params.id} title={title} Form={RecordForm} />;
}
