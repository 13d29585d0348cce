import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { confirmationBy } from 'rental-lease-management/rules/schemas/confirmation';
import { Button, Notice, Row, SubmitButton } from '../../components';
import { t } from '../../locales';
import { failureText } from '../../services/api/client';
import { useFormat } from '../../locales/format';
import { showToast } from '../../utils/toast';
import { ReasonSheet } from '../payments/ReasonSheet';

function WriteOffSheet({ installment: { id, balance, attempts }, onClose }) {
  const today = todayInRiyadh();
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
        schema: confirmationBy({ party: 'landlord', today }),
        url: '/confirmations',
        draft: `write-off:${id}:${attempts.length}`,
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

/** What either side can do about an unpaid installment. */
export function InstallmentActions({ installment }) {
  const navigation = useNavigation();
  const [writingOff, setWritingOff] = useState(false);
  const open = (screen) => () => navigation.navigate(screen, { id: installment.id }, { pop: true });
  if (installment.party === 'tenant') {
    return <Button title={t('payments.confirmTitle')} onPress={open('ConfirmPayment')} />;
  }
  return (
    <Row gap={12} align="stretch">
      <Button grow title={t('review.recordTitle')} onPress={open('RecordPayment')} />
      <SubmitButton
        grow
        variant="outline"
        title={t('review.writeOff')}
        onPress={() => setWritingOff(true)}
      />
      {writingOff && (
        <WriteOffSheet installment={installment} onClose={() => setWritingOff(false)} />
      )}
    </Row>
  );
}
