import { Amount, Card, IconTile, Screen, Stack, Text, toneOf } from '../../components';
import { t } from '../../locales';
import { useConfirmation } from '../../services/api/confirmations';
import { useFormat } from '../../locales/format';
import { PaymentBadge } from '../payments/badges';
import { DifferenceNotice, ReasonNotice, ReusedNotice } from '../payments/notices';
import { usePaymentFooter } from '../payments/PaymentActions';
import { PaymentFacts } from '../payments/PaymentFacts';
import { ReceiptCard, VoucherCard } from '../payments/PaymentFiles';
import { usePaymentStyles } from '../payments/payments.styles';
import { PaymentTimeline } from '../payments/PaymentTimeline';
import { ScheduleLink } from '../payments/ScheduleLink';
import { installmentName, isPositive } from '../payments/wording';

const ICONS = {
  under_review: 'timer-sand',
  approved: 'check-decagram',
  rejected: 'close-circle-outline',
  withdrawn: 'undo-variant',
  reversed: 'restore',
};

function Outcome({ payment }) {
  const styles = usePaymentStyles();
  const format = useFormat();
  const { status, amount, waived, installment, unit } = payment;
  const writeOff = !isPositive(amount);
  return (
    <Card style={styles.centred}>
      <IconTile icon={ICONS[status]} tone={toneOf(status)} size={56} />
      <Stack gap={0} style={styles.centred}>
        {writeOff && <Text color="secondary">{t('payments.waived')}</Text>}
        <Amount value={writeOff ? waived : amount} variant="display" color="text" />
        <Text color="secondary" align="center">
          {`${installmentName(installment)} · ${format.unit(unit)}`}
        </Text>
      </Stack>
      <PaymentBadge payment={payment} />
    </Card>
  );
}

export default function PaymentScreen({ route }) {
  const query = useConfirmation(route.params.id);
  const footer = usePaymentFooter();
  return (
    <Screen title={t('payments.paymentTitle')} query={query} footer={footer}>
      {(payment) => (
        <>
          <Outcome payment={payment} />
          <ReasonNotice payment={payment} />
          {payment.status === 'under_review' && (
            <DifferenceNotice
              amount={payment.amount}
              due={payment.dueAmount}
              effect={payment.effects.keep}
            />
          )}
          <ReusedNotice payment={payment} />
          {payment.documentId && <VoucherCard payment={payment} />}
          <PaymentTimeline
            timeline={payment.timeline}
            waiting={payment.installment.status === 'pending_review'}
          />
          {payment.receiptPath && <ReceiptCard payment={payment} />}
          <PaymentFacts payment={payment} />
          <ScheduleLink leaseId={payment.leaseId} />
        </>
      )}
    </Screen>
  );
}
