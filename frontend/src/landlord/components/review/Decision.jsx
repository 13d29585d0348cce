import { useEffect, useState } from 'react';
import { decision } from 'rental-lease-management/rules/schemas/confirmation';
import { Row, SubmitButton } from '../../../components';
import { ReasonSheet } from '../../../core/payments/ReasonSheet';
import { t } from '../../../locales';
import { confirmationUrl } from '../../../services/api/confirmations';
import { ApproveSheet } from './ApproveSheet';

const COMMON_REASONS = ['unreadable', 'notReceived', 'wrongAmount', 'reused'];
// Longer than a double tap, and shorter than reading a name and an amount.
export const ARRIVAL_PAUSE_MS = 700;

function RejectSheet({ payment: { id }, ...sheet }) {
  return (
    <ReasonSheet
      title={t('review.rejectTitle')}
      label={t('payments.rejectReason')}
      name="rejectReason"
      presets={COMMON_REASONS.map((key) => t(`review.reasons.${key}`))}
      fixed={{ status: 'rejected' }}
      request={{
        schema: decision,
        method: 'patch',
        url: confirmationUrl(id),
        draft: `reject:${id}`,
      }}
      submit={{ title: t('review.confirmRejection') }}
      {...sheet}
    />
  );
}

/** Approve and Reject. On a receipt that `arrived` by itself, they wait a moment first. */
export function Decision({ payment, arrived, onDone, onConflict }) {
  const [asking, setAsking] = useState(null);
  const [paused, setPaused] = useState(arrived);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(false), ARRIVAL_PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);

  const sheet = {
    payment,
    onDone,
    onClose: () => setAsking(null),
    onConflict(error) {
      setAsking(null);
      onConflict(error);
    },
  };
  return (
    <Row gap={12} align="stretch">
      <SubmitButton
        grow
        icon="check"
        title={t('review.approve')}
        disabled={paused}
        onPress={() => setAsking('approve')}
      />
      <SubmitButton
        grow
        icon="close"
        variant="dangerTinted"
        title={t('review.reject')}
        disabled={paused}
        onPress={() => setAsking('reject')}
      />
      {asking === 'approve' && <ApproveSheet {...sheet} />}
      {asking === 'reject' && <RejectSheet {...sheet} />}
    </Row>
  );
}
