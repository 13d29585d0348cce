import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { ledgerOfSchedule, paymentEffect } from 'rental-lease-management/rules/effects';
import { METHODS } from 'rental-lease-management/rules/enums';
import { readAmount, toDecimal } from 'rental-lease-management/rules/money';
import {
  AmountField,
  ChoiceField,
  DateField,
  EmptyState,
  FormScreen,
  Screen,
  TextField,
} from '../../components';
import { AttachmentField } from '../../components/attachments';
import { t } from '../../locales';
import { useInstallmentToPay, useSchedule } from '../../services/api/installments';
import { useFormat } from '../../locales/format';
import { InstallmentCard } from './InstallmentCard';
import { DifferenceNotice } from './notices';
import { ownAttempts } from './usePaymentForm';

/** Loads the installment, and starts `Form` afresh for each new attempt on it. */
export function PaymentFormLoader({ id, title, Form }) {
  const query = useInstallmentToPay(id);
  if (!query.data) {
    return (
      <Screen title={title} query={query}>
        {() => null}
      </Screen>
    );
  }
  return <Form key={ownAttempts(query.data)?.length} title={title} installment={query.data} />;
}

function AmountEffect({ form, installment: { id, leaseId, balance } }) {
  const schedule = useSchedule(leaseId).data;
  const ledger = useMemo(() => schedule && ledgerOfSchedule(schedule), [schedule]);
  const { amount, paidOn, shortfall } = useWatch({ control: form.control });
  const { halalas } = readAmount(amount);
  if (!halalas) return null;
  // A cached schedule may be from before the lease's terms were edited.
  const effect =
    ledger?.installments.some((row) => row.id === id) &&
    paymentEffect(ledger, { installmentId: id, amount: halalas, paidOn, shortfall });
  return <DifferenceNotice amount={toDecimal(halalas)} due={balance} effect={effect} />;
}

/** The fields that both sides fill. `intro` goes above them, and `children` under the amount. */
export function PaymentForm({ form, installment, title, submitTitle, intro, children }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, party, status, payable, attempts } = installment;
  const details = {
    title: t('payments.installmentTitle'),
    onPress: () => navigation.replace('Installment', { id }),
  };
  if (!payable) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="information-outline"
          tone="blue"
          title={t(`payments.closed.${status}`)}
          action={details}
        />
      </Screen>
    );
  }
  const history = attempts?.length > 0 && {
    icon: 'history',
    label: t('payments.timeline'),
    onPress: () => navigation.push('Installment', { id }),
  };
  return (
    <FormScreen title={title} form={form} actions={[history]} submit={{ title: submitTitle }}>
      <InstallmentCard installment={installment} amount={null} />
      {intro}
      <AmountField
        form={form}
        name="amount"
        label={t('payments.amount')}
        hint={`${t('payments.due')}: ${format.money(installment.balance)}`}
      />
      <AmountEffect form={form} installment={installment} />
      {children}
      <AttachmentField
        form={form}
        name="receiptPath"
        kind="receipt"
        label={t('payments.receipt')}
        optional={party === 'landlord'}
      />
      <DateField form={form} name="paidOn" label={t('payments.paidOn')} max={todayInRiyadh()} />
      <ChoiceField
        form={form}
        name="method"
        label={t('payments.method')}
        options={format.options('method', METHODS)}
      />
      <TextField form={form} name="note" label={t('payments.note')} optional multiline />
    </FormScreen>
  );
}
