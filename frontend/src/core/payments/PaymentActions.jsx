import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { decision } from 'rental-lease-management/rules/schemas/confirmation';
import { Button, ConfirmDialog, Notice, SubmitButton } from '../../components';
import { t } from '../../locales';
import { failureText } from '../../services/api/client';
import { confirmationUrl, useDecision } from '../../services/api/confirmations';
import { useFormat } from '../../locales/format';
import { ReasonSheet } from './ReasonSheet';
import { reversalLines } from './wording';

function Withdraw({ payment, onProblem }) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const withdrawal = useDecision(payment.id, {
    doneText: t('payments.withdrawn'),
    onDone: close,
    onError(error) {
      close();
      onProblem(error);
    },
  });
  const title = t('payments.withdraw');
  return (
    <>
      <SubmitButton variant="outline" title={title} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('payments.withdrawQuestion')}
        text={t('payments.withdrawHint')}
        confirmTitle={title}
        busy={withdrawal.busy}
        onConfirm={() => withdrawal.run({ status: 'withdrawn' })}
        onClose={close}
      />
    </>
  );
}

function Reverse({ payment: { id, effects, documentId }, onProblem }) {
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const title = t('review.reverse');
  const lines = [
    ...reversalLines(effects.reversal, format),
    documentId && t('payments.effect.voucherVoided'),
    t('review.reverseHint'),
  ];
  return (
    <>
      <SubmitButton variant="outline" title={title} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonSheet
          title={title}
          label={t('payments.reverseReason')}
          name="reverseReason"
          fixed={{ status: 'reversed' }}
          request={{
            schema: decision,
            method: 'patch',
            url: confirmationUrl(id),
            draft: `reverse:${id}`,
            doneText: t('review.reversed'),
          }}
          submit={{ title }}
          onDone={close}
          onClose={close}
          onConflict={(error) => {
            close();
            onProblem(error);
          }}
        >
          <Notice tone="amber" text={lines.filter(Boolean).join('\n')} />
        </ReasonSheet>
      )}
    </>
  );
}

function Review({ payment: { id } }) {
  const navigation = useNavigation();
  return <Button title={t('review.title')} onPress={() => navigation.navigate('Review', { id })} />;
}

function SendAgain({ payment: { installment, status } }) {
  const navigation = useNavigation();
  return (
    <Button
      title={t(status === 'approved' ? 'payments.payRest' : 'payments.resubmit')}
      onPress={() => navigation.replace('ConfirmPayment', { id: installment.id })}
    />
  );
}

function actionOn({ party, status, installment }) {
  if (party === 'landlord') return { under_review: Review, approved: Reverse }[status];
  if (status === 'under_review') return Withdraw;
  return installment.status === 'unpaid' ? SendAgain : undefined;
}

/** Returns the footer of a payment: its one next step, under why the last one failed. */
export function usePaymentFooter() {
  const [problem, setProblem] = useState(null);
  return function footer(payment) {
    const Action = actionOn(payment);
    // A failure that changed nothing is old news once the payment moves on.
    const explains = problem && (problem.error.response || problem.status === payment.status);
    if (!Action && !explains) return null;
    const onProblem = (error) => setProblem({ error, status: payment.status });
    return (
      <>
        {explains && <Notice tone="red" text={failureText(problem.error)} />}
        {Action && <Action payment={payment} onProblem={onProblem} />}
      </>
    );
  };
}
