import { useState } from 'react';
import { ConfirmDialog, Notice, Sheet, SubmitButton } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { failureText } from '../../services/api/client';
import { paymentDecision, useWithdrawal } from '../../services/api/payments';
import { reversalText } from './effectLines';
import { ReasonSheet } from './ReasonSheet';

function WithdrawSheet({ payment, onClose, onFailure }) {
  const withdrawal = useWithdrawal(payment.id, {
    doneText: t('payments.withdrawn'),
    onDone: onClose,
    onError: onFailure,
  });
  return (
    <ConfirmDialog
      danger
      visible
      title={t('payments.withdrawQuestion')}
      text={t('payments.withdrawHint')}
      confirmTitle={t('payments.withdrawYes')}
      busy={withdrawal.busy}
      onConfirm={() => withdrawal.run()}
      onClose={onClose}
    />
  );
}

function ReverseSheet({ payment, onClose, onFailure }) {
  const format = useFormat();
  const { id, party, lines, effects, documentId } = payment;
  const title = t('review.reverse');
  if (effects.reversal.blocked) {
    return (
      <Sheet visible {...{ title, onClose }}>
        <Notice tone="amber" text={t('review.reverseBlocked')} />
      </Sheet>
    );
  }
  const consequences = [
    reversalText(effects.reversal, { party, lines, format }),
    documentId && t('payments.effect.voucherVoided'),
    t('review.reverseHint'),
  ];
  return (
    <ReasonSheet
      title={title}
      label={t('payments.reverseReason')}
      name="reverseReason"
      fixed={{ status: 'reversed', expectedEffect: effects.reversal.key }}
      request={{ ...paymentDecision(id), draft: `reverse:${id}`, doneText: t('review.reversed') }}
      submit={{ title: t('review.reverseYes') }}
      onDone={onClose}
      onClose={onClose}
      onConflict={onFailure}
    >
      <Notice tone="amber" text={consequences.filter(Boolean).join('\n')} />
    </ReasonSheet>
  );
}

function undoingOf({ party, status, effects }) {
  if (party === 'tenant' && status === 'under_review') {
    return { title: t('payments.withdraw'), icon: 'undo-variant', Ask: WithdrawSheet };
  }
  if (party === 'landlord' && status === 'approved' && effects?.reversal) {
    return { title: t('review.reverse'), icon: 'restore', Ask: ReverseSheet };
  }
}

/** Takes a payment back: its tenant withdraws it, or its landlord reverses the approval. */
export function Undoing({ payment }) {
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState(null);
  const { title, icon, Ask } = undoingOf(payment) ?? {};
  const onClose = () => setAsking(false);
  function onFailure(error) {
    onClose();
    setFailure({ error, status: payment.status });
  }
  function ask() {
    setFailure(null);
    setAsking(true);
  }
  // A failure to connect is old news once the payment moves on.
  const explains = failure && (failure.error.response || failure.status === payment.status);
  return (
    <>
      {explains && <Notice tone="red" text={failureText(failure.error)} />}
      {Ask && <SubmitButton variant="outline" {...{ title, icon }} onPress={ask} />}
      {Ask && asking && <Ask {...{ payment, onClose, onFailure }} />}
    </>
  );
}
