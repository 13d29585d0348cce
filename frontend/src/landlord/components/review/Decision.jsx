import { useState } from 'react';
import { Notice, Row, SubmitButton } from '../../../components';
import { rejectionText } from '../../../core/payments/effectLines';
import { ReasonSheet } from '../../../core/payments/ReasonSheet';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { paymentDecision } from '../../../services/api/payments';
import { ApproveSheet } from './ApproveSheet';

const COMMON_REASONS = ['unreadable', 'notReceived', 'wrongAmount', 'reused'];

function RejectSheet({ payment: { id, party, lines, effects }, ...sheet }) {
  const shift = rejectionText(effects.rejection, { party, lines, format: useFormat() });
  return (
    <ReasonSheet
      title={t('review.rejectTitle')}
      label={t('payments.rejectReason')}
      name="rejectReason"
      presets={COMMON_REASONS.map((key) => t(`review.reasons.${key}`))}
      fixed={{ status: 'rejected', expectedEffect: effects.rejection.key }}
      request={{ ...paymentDecision(id), draft: `reject:${id}` }}
      submit={{ title: t('review.confirmRejection') }}
      {...sheet}
    >
      {shift ? <Notice tone="amber" text={shift} /> : null}
    </ReasonSheet>
  );
}

/** Approve and Reject. They wait for the payment's effects, which its row in a list lacks. */
export function Decision({ payment, onDone, onConflict }) {
  const [asking, setAsking] = useState(null);
  const known = Boolean(payment.effects?.keep);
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
        disabled={!known}
        onPress={() => setAsking('approve')}
      />
      <SubmitButton
        grow
        icon="close"
        variant="dangerTinted"
        title={t('review.reject')}
        disabled={!known}
        onPress={() => setAsking('reject')}
      />
      {known && asking === 'approve' && <ApproveSheet {...sheet} />}
      {known && asking === 'reject' && <RejectSheet {...sheet} />}
    </Row>
  );
}
