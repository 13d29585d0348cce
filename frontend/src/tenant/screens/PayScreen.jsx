import { View } from 'react-native';
import { Notice, PagedList, QueryState, Screen } from '../../components';
import { Figures } from '../../components/Figures';
import { ConfirmButton } from '../../core/payments/ConfirmButton';
import { InstallmentCard } from '../../core/payments/InstallmentCard';
import { InstallmentRow } from '../../core/payments/InstallmentRow';
import { ReasonNotice } from '../../core/payments/notices';
import { PaymentRow } from '../../core/payments/PaymentRow';
import { usePaymentStyles } from '../../core/payments/payments.styles';
import { t } from '../../locales';
import { usePayable } from '../../services/api/installments';
import { usePayments } from '../../services/api/payments';

function First({ installment }) {
  if (!installment) return <Notice tone="green" text={t('payments.nothingDue')} />;
  const { balance, overdue, rejection } = installment;
  return (
    <InstallmentCard installment={installment} amount={null}>
      <Figures
        figures={[{ label: t('payments.due'), amount: balance, color: overdue ? 'red' : 'text' }]}
      />
      <ReasonNotice rejectReason={rejection?.reason} />
      <ConfirmButton installment={installment} />
    </InstallmentCard>
  );
}

/** One list: the oldest installment to pay, the others and, after their last page, the payments. */
function rowsOf(payable, past) {
  if (!payable.items || (payable.items.length === 0 && past.items?.length === 0)) return [];
  const [first, ...others] = payable.items;
  const due = [
    { id: 'first', first },
    ...others.map((installment) => ({ id: installment.id, installment })),
  ];
  if (payable.hasNextPage) return due;
  const payments = past.items?.map((payment) => ({ id: payment.id, payment }));
  return [...due, ...(payments ?? [{ id: 'unfetched' }])];
}

export default function PayScreen() {
  const styles = usePaymentStyles();
  const payable = usePayable();
  const past = usePayments();
  const paging = !payable.items || payable.hasNextPage ? payable : past;
  const showRows = (rows) => [payable, past].forEach((part) => part.showRows(rows));
  const list = { ...paging, showRows, data: payable.data, items: rowsOf(payable, past) };

  function renderRow({ id, first, installment, payment }) {
    if (payment) return <PaymentRow payment={payment} />;
    if (installment) return <InstallmentRow installment={installment} />;
    return (
      <View style={styles.padded}>
        {id === 'first' ? (
          <First installment={first} />
        ) : (
          <QueryState query={past}>{() => null}</QueryState>
        )}
      </View>
    );
  }

  const groupOf = ({ installment, payment }) =>
    payment ? t('payments.past') : installment && t('payments.toPay');

  const empty = {
    icon: 'wallet-outline',
    title: t('payments.nothingDue'),
    text: t('payments.nothingDueHint'),
  };
  return (
    <Screen title={t('payments.payTitle')} query={payable} scroll={false}>
      <PagedList flush {...{ list, groupOf, empty }} renderItem={renderRow} />
    </Screen>
  );
}
