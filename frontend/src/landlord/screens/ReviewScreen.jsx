import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CommitButton, Notice, Screen } from '../../components';
import { tenantOf } from '../../core/leases/tenantOf';
import { useSeen } from '../../core/payments/useSeen';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { failureText } from '../../services/api/client';
import { useCounts } from '../../services/api/home';
import { usePaymentToReview } from '../../services/api/payments';
import { fileUrl, prefetchPreview } from '../../services/files';
import { showToast } from '../../utils/toast';
import { Decision } from '../components/review/Decision';
import { ReceiptDesk } from '../components/review/ReceiptDesk';
import { useNextInQueue } from '../components/review/useNextInQueue';

/** One receipt. `news` says what became of the one before, when this one took its place. */
function ReceiptReview({ id, inQueue, next, news, onDecided, onNext }) {
  const query = usePaymentToReview(id);
  const { pendingReviews } = useCounts();
  const [conflict, setConflict] = useState(null);
  const [shown, setShown] = useState(false);
  useSeen(query.data);

  // The next receipt waits until this one is drawn, so that they don't share a slow connection.
  const ahead = shown && next?.receiptPath;
  useEffect(() => void (ahead && prefetchPreview(fileUrl(ahead))), [ahead]);

  function footer(payment) {
    if (payment.status !== 'under_review') {
      return (
        <>
          <Notice tone="amber" text={t(`review.overtaken.${payment.status}`)} />
          <CommitButton title={t(next ? 'review.next' : 'common.done')} onPress={onNext} />
        </>
      );
    }
    return (
      <>
        {conflict && <Notice tone="red" text={failureText(conflict)} />}
        <Decision payment={payment} onDone={onDecided} onConflict={setConflict} />
      </>
    );
  }

  const counts = inQueue && pendingReviews > 1;
  const title = counts ? t('review.titleOf', { waiting: pendingReviews }) : t('review.title');
  const skip = next && { icon: 'chevron-right', label: t('review.skip'), onPress: onNext };
  return (
    <Screen {...{ title, query, footer }} actions={[skip]} scroll={false}>
      {(payment) => <ReceiptDesk {...{ payment, news }} onShown={() => setShown(true)} />}
    </Screen>
  );
}

/** Opened from the queue, a decision brings the next receipt. From elsewhere, it leads back there. */
export default function ReviewScreen({ navigation, route }) {
  const format = useFormat();
  const { id, via, q } = route.params;
  const inQueue = via === 'queue';
  const [decided, setDecided] = useState([]);
  const [news, setNews] = useState(null);
  const next = useNextInQueue({ id, q, decided, inQueue });

  function moveOn(outcome) {
    if (next) {
      setNews(outcome);
      navigation.setParams({ id: next.id });
      AccessibilityInfo.announceForAccessibility([outcome, t('review.next')].join(' ').trim());
      return;
    }
    if (outcome) showToast(outcome);
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Tabs', { screen: 'ReviewQueue' });
  }

  function onDecided(payment) {
    setDecided((ids) => [...ids, payment.id]);
    const outcome = t(`review.decided.${payment.status}`, {
      amount: format.money(payment.amount),
      tenant: tenantOf(payment),
    });
    // The landlord may have left, or skipped ahead, while the reply was on its way.
    const top = navigation.getState().routes.at(-1);
    if (top.key === route.key && top.params.id === payment.id) moveOn(outcome);
    else showToast(outcome);
  }

  return (
    <ReceiptReview key={id} {...{ id, inQueue, next, news, onDecided }} onNext={() => moveOn()} />
  );
}
