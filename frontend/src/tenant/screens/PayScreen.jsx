import { Notice, PagedList, QueryState, Screen } from '../../components';
import { InstallmentCard } from '../../core/payments/InstallmentCard';
import { ListHeading } from '../../components/ListHeading';
import { PaymentCard } from '../../core/payments/PaymentCard';
import { t } from '../../locales';
import { useConfirmations } from '../../services/api/confirmations';
import { usePayable } from '../../services/api/installments';

/** One list: all that can be paid now and, after its last page, the past confirmations. */
function rowsOf(payable, past) {
  if (!payable.items || (payable.items.length === 0 && past.items?.length === 0)) return [];
  const due = [
    { id: 'due', heading: t('payments.toPay') },
    ...payable.items.map((installment) => ({ id: installment.id, installment })),
    ...(payable.items.length === 0 ? [{ id: 'none', note: t('payments.nothingDue') }] : []),
  ];
  if (payable.hasNextPage || past.items?.length === 0) return due;
  return [
    ...due,
    { id: 'past', heading: t('payments.past') },
    ...(past.items?.map((payment) => ({ id: payment.id, payment })) ?? [{ id: 'unfetched' }]),
  ];
}

export default function PayScreen({ navigation }) {
  const payable = usePayable();
  const past = useConfirmations();
  const paging = !payable.items || payable.hasNextPage ? payable : past;
  const list = { ...paging, data: payable.data, items: rowsOf(payable, past) };

  function renderRow({ id, heading, note, installment, payment }) {
    if (heading) return <ListHeading title={heading} />;
    if (note) return <Notice tone="green" text={note} />;
    if (payment) {
      return (
        <PaymentCard payment={payment} onPress={() => navigation.navigate('Payment', { id })} />
      );
    }
    if (!installment) return <QueryState query={past}>{() => null}</QueryState>;
    return (
      <InstallmentCard
        installment={installment}
        action={t('payments.confirmTitle')}
        onPress={() => navigation.navigate('ConfirmPayment', { id })}
      />
    );
  }

  const empty = {
    icon: 'wallet-outline',
    title: t('payments.nothingDue'),
    text: t('payments.nothingDueHint'),
  };
  return (
    <Screen title={t('payments.payTitle')} query={payable} scroll={false}>
      <PagedList list={list} renderItem={renderRow} empty={empty} />
    </Screen>
  );
}
