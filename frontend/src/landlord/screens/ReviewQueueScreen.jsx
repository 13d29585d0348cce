import { useEffect, useState } from 'react';
import { CONFIRMATION_STATUSES } from 'rental-lease-management/rules/enums';
import { FilterChips, PagedList, Screen, SearchField } from '../../components';
import { PaymentCard } from '../../core/payments/PaymentCard';
import { t } from '../../locales';
import { useConfirmations } from '../../services/api/confirmations';
import { useFormat } from '../../locales/format';

const WAITING = 'under_review';

export default function ReviewQueueScreen({ navigation, route }) {
  const format = useFormat();
  const [status, setStatus] = useState(WAITING);
  const [q, setQ] = useState('');
  const list = useConfirmations({ status, q });
  // Home's tile counts the waiting ones, so it opens those, whichever filter was left on.
  useEffect(() => setStatus(WAITING), [route.params?.openedAt]);

  const statuses = [
    ...format.options('confirmationStatus', CONFIRMATION_STATUSES),
    { value: null, label: t('common.all') },
  ];
  const header = (
    <>
      <SearchField placeholder={t('review.search')} onSearch={setQ} />
      <FilterChips
        label={t('review.status')}
        options={statuses}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  function renderPayment(payment) {
    const { id } = payment;
    const props =
      payment.status === WAITING
        ? { action: t('review.review'), onPress: () => navigation.navigate('Review', { id, q }) }
        : { onPress: () => navigation.navigate('Payment', { id }) };
    return <PaymentCard payment={payment} {...props} />;
  }

  return (
    <Screen title={t('review.queueTitle')} query={list} scroll={false}>
      <PagedList
        list={list}
        header={header}
        renderItem={renderPayment}
        filtered={Boolean(q) || status !== WAITING}
        empty={{ icon: 'check-all', title: t('review.empty'), text: t('review.emptyHint') }}
      />
    </Screen>
  );
}
