import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { confirmationBy } from 'rental-lease-management/rules/schemas/confirmation';
import { Button, Notice, Row, SubmitButton } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { failureText } from '../../services/api/client';
import { paymentCreation } from '../../services/api/payments';
import { useToday } from '../../services/device/today';
import { showToast } from '../../utils/toast';
import { ConfirmButton } from '../payments/ConfirmButton';
import { ReasonSheet } from '../payments/ReasonSheet';

function WriteOffSheet({ installment: { id, balance, attempts: payments }, onClose }) {
  const today = useToday();
  const amount = useFormat().money(balance);
  return (
    <ReasonSheet
      title={t('review.writeOff')}
      label={t('review.writeOffReason')}
      name="note"
      fixed={{
        installmentId: id,
        amount: '0',
        paidOn: today,
        method: 'other',
        shortfall: 'waive',
        expectedBalance: balance,
      }}
      request={{
        ...paymentCreation,
        schema: confirmationBy({ party: 'landlord', today }),
        draft: `write-off:${id}:${payments.length}`,
        doneText: t('review.writtenOff'),
      }}
      submit={{ title: t('review.writeOffSubmit', { amount }) }}
      onDone={onClose}
      onClose={onClose}
      onConflict={(error) => {
        onClose();
        showToast(failureText(error), 'red');
      }}
    >
      <Notice tone="amber" text={t('review.writeOffHint', { amount })} />
    </ReasonSheet>
  );
}

function Collect({ installment }) {
  const navigation = useNavigation();
  const [writingOff, setWritingOff] = useState(false);
  return (
    <Row gap={12} align="stretch">
      <SubmitButton
        grow
        title={t('review.recordTitle')}
        onPress={() => navigation.navigate('RecordPayment', { id: installment.id })}
      />
      <SubmitButton
        grow
        variant="outline"
        title={t('review.writeOff')}
        onPress={() => setWritingOff(true)}
      />
      {writingOff && installment.attempts && (
        <WriteOffSheet installment={installment} onClose={() => setWritingOff(false)} />
      )}
    </Row>
  );
}

function Review({ installment: { waitingId: id } }) {
  const navigation = useNavigation();
  return <Button title={t('review.title')} onPress={() => navigation.navigate('Review', { id })} />;
}

/** The component that holds what its reader can do about an installment, if anything. */
export function actionsOn({ party, payable, waitingId }) {
  if (payable) return party === 'tenant' ? ConfirmButton : Collect;
  return party === 'landlord' && waitingId ? Review : null;
}
