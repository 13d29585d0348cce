import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { Card, IconLine, Row, Stack, Text } from '../../../components';
import { FileView } from '../../../components/attachments';
import { PaymentBadge } from '../../../core/payments/badges';
import { Figures } from '../../../components/Figures';
import { DifferenceNotice, ReasonNotice, ReusedNotice } from '../../../core/payments/notices';
import { PaymentFacts } from '../../../core/payments/PaymentFacts';
import { usePaymentStyles } from '../../../core/payments/payments.styles';
import { PaymentTimeline } from '../../../core/payments/PaymentTimeline';
import { ScheduleLink } from '../../../core/payments/ScheduleLink';
import { tenantOf } from '../../../core/leases/tenantOf';
import { installmentName } from '../../../core/payments/wording';
import { t } from '../../../locales';
import { fileUrl } from '../../../services/files';
import { useFormat } from '../../../locales/format';

function Receipt({ path }) {
  const styles = usePaymentStyles();
  const navigation = useNavigation();
  const height = Math.max(300, useWindowDimensions().height * 0.52);
  const title = t('payments.receipt');
  const url = fileUrl(path);
  const expand = () => navigation.navigate('Viewer', { url, title, fileName: title });
  return (
    <View style={[styles.receipt, { height }]}>
      <FileView url={url} label={title} onExpand={expand} />
    </View>
  );
}

/** All that a decision rests on: who claims what, anything odd about it, and the receipt. */
export function Claim({ payment }) {
  const styles = usePaymentStyles();
  const format = useFormat();
  const { status, amount, dueAmount, paidOn, method, note, installment, timeline } = payment;
  const waits = status === 'under_review';
  const color = amount === dueAmount ? 'accent' : 'amber';
  return (
    <>
      <Card>
        <Stack gap={2}>
          <Row align="flex-start">
            <Text variant="title" style={styles.fill}>
              {tenantOf(payment)}
            </Text>
            <PaymentBadge payment={payment} />
          </Row>
          <IconLine
            icon="office-building-outline"
            text={`${installmentName(installment)} · ${format.unit(payment.unit)}`}
          />
          <IconLine
            icon="calendar-outline"
            text={`${format.date(paidOn)} · ${format.label('method', method)}`}
          />
          {note ? <IconLine icon="note-text-outline" text={note} /> : null}
        </Stack>
        <Figures
          figures={[
            { label: t('review.claimed'), amount, color },
            { label: t('payments.due'), amount: dueAmount },
          ]}
        />
      </Card>
      <ReasonNotice payment={payment} />
      {waits && <DifferenceNotice amount={amount} due={dueAmount} effect={payment.effects.keep} />}
      <ReusedNotice payment={payment} />
      {payment.receiptPath && <Receipt path={payment.receiptPath} />}
      <PaymentFacts payment={payment} />
      {timeline.length > 1 && <PaymentTimeline timeline={timeline} />}
      <ScheduleLink leaseId={payment.leaseId} />
    </>
  );
}
