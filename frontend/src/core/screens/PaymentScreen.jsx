import { Amount, Card, IconTile, Screen, Stack, Text, toneOf } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { usePayment } from '../../services/api/payments';
import { Allocations } from '../payments/Allocations';
import { PaymentBadge } from '../payments/badges';
import { NextStep } from '../payments/NextStep';
import { CorrectionNotice, ReasonNotice, Warnings } from '../payments/notices';
import { PaymentFacts } from '../payments/PaymentFacts';
import { ReceiptCard, VoucherCard } from '../payments/PaymentFiles';
import { usePaymentStyles } from '../payments/payments.styles';
import { PaymentTimeline } from '../payments/PaymentTimeline';
import { ScheduleLink } from '../payments/ScheduleLink';
import { Undoing } from '../payments/Undoing';
import { useSeen } from '../payments/useSeen';
import { paymentName, shownAmount, unitsIn, unitsOf } from '../payments/wording';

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
  const { amount, waiver } = shownAmount(payment);
  return (
    <Card style={styles.centred}>
      <IconTile icon={ICONS[payment.status]} tone={toneOf(payment.status)} size={56} />
      <Stack gap={0} style={styles.centred}>
        {waiver && <Text variant="heading">{t('payments.exempted')}</Text>}
        {amount && <Amount value={amount} variant="display" color="text" />}
        <Text color="secondary" align="center">
          {paymentName(payment)}
        </Text>
        <Text color="secondary" align="center">
          {unitsIn(payment.lines).length > 1 ? unitsOf(payment) : format.unit(payment.unit)}
        </Text>
      </Stack>
      <PaymentBadge payment={payment} />
    </Card>
  );
}

export default function PaymentScreen({ route }) {
  const query = usePayment(route.params.id);
  useSeen(query.data);
  const footer = (payment) => <NextStep key={payment.status} payment={payment} />;
  return (
    <Screen title={t('payments.paymentTitle')} query={query} footer={footer}>
      {(payment) => (
        <>
          <Outcome payment={payment} />
          <ReasonNotice rejectReason={payment.rejectReason} reverseReason={payment.reverseReason} />
          <CorrectionNotice payment={payment} />
          <Warnings payment={payment} />
          {payment.documentId && <VoucherCard payment={payment} />}
          <PaymentTimeline record={payment} />
          <Allocations payment={payment} />
          {payment.receiptPath && <ReceiptCard payment={payment} />}
          <PaymentFacts payment={payment} />
          <ScheduleLink leaseId={payment.leaseId} />
          <Undoing payment={payment} />
        </>
      )}
    </Screen>
  );
}
