import { useEffect, useState } from 'react';
import { riyadhClock } from 'rental-lease-management/rules/dates';
import { CONFIRMATION_STATUSES } from 'rental-lease-management/rules/enums';
import { FilterChips, PagedList, Screen, SearchField } from '../../components';
import { PaymentRow } from '../../core/payments/PaymentRow';
import { monthOf } from '../../core/payments/wording';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { useAgreementWithBadge, usePayments } from '../../services/api/payments';
import { fileUrl, prefetchPreview } from '../../services/files';

const WAITING = 'under_review';

function Queue() {
  const format = useFormat();
  const [chip, setChip] = useState();
  const [q, setQ] = useState('');
  // Until a chip is chosen the list is the queue, and a search covers every status.
  const status = chip === undefined ? (q ? null : WAITING) : chip;
  const list = usePayments({ status, q });
  const isQueue = status === WAITING;
  useAgreementWithBadge(isQueue && !q ? list : null);

  const head = isQueue && list.items?.[0]?.receiptPath;
  useEffect(() => void (head && prefetchPreview(fileUrl(head))), [head]);

  const statuses = [
    { value: null, label: t('common.all') },
    ...format.options('confirmationStatus', CONFIRMATION_STATUSES),
  ];
  const header = (
    <>
      <SearchField placeholder={t('review.search')} onSearch={setQ} />
      <FilterChips
        label={t('review.status')}
        options={statuses}
        value={status}
        onChange={setChip}
      />
    </>
  );
  const reviewParams = { via: 'queue', ...(q && { q }) };
  return (
    <Screen title={t('review.queueTitle')} query={list} scroll={false}>
      <PagedList
        flush
        list={list}
        header={header}
        groupOf={({ createdAt }) =>
          t('payments.sentIn', { month: monthOf(riyadhClock(createdAt).date, format) })
        }
        renderItem={(payment) => <PaymentRow {...{ payment, reviewParams }} />}
        filtered={Boolean(q) || !isQueue}
        empty={{ icon: 'check-all', title: t('review.empty'), text: t('review.emptyHint') }}
      />
    </Screen>
  );
}

// Home's tile counts the waiting ones, so it opens those, whatever search or chip was left on.
export default function ReviewQueueScreen({ route }) {
  return <Queue key={route.params?.openedAt} />;
}
