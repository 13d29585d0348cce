import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button, Notice, Screen } from '../../components';
import { tenantOf } from '../../core/leases/tenantOf';
import { t } from '../../locales';
import { failureText } from '../../services/api/client';
import { useConfirmation } from '../../services/api/confirmations';
import { useCounts } from '../../services/api/home';
import { useFormat } from '../../locales/format';
import { showToast } from '../../utils/toast';
import { Claim } from '../components/review/Claim';
import { Decision } from '../components/review/Decision';
import { useNextInQueue } from '../components/review/useNextInQueue';

/** One receipt. `news` says what became of the one before, when this one took its place. */
function ReceiptReview({ id, news, hasNext, onDecided, onNext }) {
  const query = useConfirmation(id);
  const { pendingReviews } = useCounts();
  const [conflict, setConflict] = useState(null);

  function footer(payment) {
    if (payment.status !== 'under_review') {
      return (
        <>
          <Notice tone="amber" text={t(`review.overtaken.${payment.status}`)} />
          <Button title={t(hasNext ? 'review.next' : 'review.backToQueue')} onPress={onNext} />
        </>
      );
    }
    return (
      <>
        {conflict && <Notice tone="red" text={failureText(conflict)} />}
        <Decision
          payment={payment}
          arrived={Boolean(news)}
          onDone={onDecided}
          onConflict={setConflict}
        />
      </>
    );
  }

  const title =
    pendingReviews > 1 ? t('review.titleOf', { waiting: pendingReviews }) : t('review.title');
  const skip = hasNext && { icon: 'chevron-right', label: t('review.skip'), onPress: onNext };
  return (
    <Screen title={title} actions={[skip]} query={query} footer={footer}>
      {(payment) => (
        <>
          {news && (
            <Notice icon="receipt-text-plus-outline" title={t('review.newReceipt')} text={news} />
          )}
          <Claim payment={payment} />
        </>
      )}
    </Screen>
  );
}

export default function ReviewScreen({ navigation, route }) {
  const format = useFormat();
  const { id, q, news } = route.params;
  const [decided, setDecided] = useState([]);
  const next = useNextInQueue({ id, q, decided });

  function moveOn(outcome) {
    if (next) {
      navigation.setParams({ id: next.id, news: outcome });
      AccessibilityInfo.announceForAccessibility(t('review.newReceipt'));
      return;
    }
    if (outcome) showToast(outcome);
    navigation.popTo('Tabs', { screen: 'ReviewQueue' });
  }

  function onDecided(payment) {
    setDecided((ids) => [...ids, payment.id]);
    const outcome = t(`review.decided.${payment.status}`, {
      amount: format.money(payment.amount),
      tenant: tenantOf(payment),
    });
    // The landlord may have left, or skipped ahead, while the reply was on its way.
    const shown = navigation.getState().routes.at(-1);
    if (shown.key === route.key && shown.params.id === payment.id) moveOn(outcome);
    else showToast(outcome);
  }

  return (
    <ReceiptReview
      key={id}
      {...{ id, news, onDecided }}
      hasNext={Boolean(next)}
      onNext={() => moveOn()}
    />
  );
}
