import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { isolate } from 'rental-lease-management/rules/format';
import { Amount, Badge, Icon, Row, Sheet, Stack, Text, Touchable } from '../../../components';
import { FilePreview } from '../../../components/attachments';
import { tenantOf } from '../../../core/leases/tenantOf';
import { Allocations } from '../../../core/payments/Allocations';
import { marksOf } from '../../../core/payments/marks';
import { Warnings } from '../../../core/payments/notices';
import { PaymentFacts } from '../../../core/payments/PaymentFacts';
import { PaymentTimeline } from '../../../core/payments/PaymentTimeline';
import { ScheduleLink } from '../../../core/payments/ScheduleLink';
import { paymentName, referenceLabel, unitsOf } from '../../../core/payments/wording';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { fileUrl } from '../../../services/files';
import { useReviewStyles } from './review.styles';

function Line({ parts }) {
  const text = parts.filter(Boolean).join(' · ');
  return text ? (
    <Text variant="caption" color="secondary" numberOfLines={1}>
      {text}
    </Text>
  ) : null;
}

/** What the receipt is held against, a line each, and a mark for anything odd. */
function Summary({ payment, onPress }) {
  const styles = useReviewStyles();
  const format = useFormat();
  const { amount, paidOn, method, reference, note } = payment;
  const marks = marksOf(payment, format);
  return (
    <Touchable accessibilityHint={t('review.details')} onPress={onPress} style={styles.summary}>
      <Stack gap={0} grow>
        <Row>
          <Text variant="heading" numberOfLines={1} style={styles.fill}>
            {tenantOf(payment)}
          </Text>
          <Amount value={amount} variant="title" />
        </Row>
        <Line parts={[unitsOf(payment), paymentName(payment)]} />
        <Line parts={[format.dated(paidOn), format.label('method', method)]} />
        <Line
          parts={[
            reference && `${referenceLabel(method)}: ${isolate(reference)}`,
            note && isolate(note),
          ]}
        />
        {marks.length > 0 && (
          <Row wrap gap={4} style={styles.marks}>
            {marks.map((mark) => (
              <Badge key={mark.label} {...mark} />
            ))}
          </Row>
        )}
      </Stack>
      <Icon name="chevron-down" size={24} color="muted" />
    </Touchable>
  );
}

function DetailsSheet({ payment, onClose }) {
  return (
    <Sheet visible title={t('review.details')} onClose={onClose}>
      <Warnings payment={payment} onLeave={onClose} />
      <PaymentFacts payment={payment} />
      <Allocations payment={payment} onLeave={onClose} />
      <PaymentTimeline record={payment} />
      <ScheduleLink leaseId={payment.leaseId} onLeave={onClose} />
    </Sheet>
  );
}

/** The receipt, on at least half of the screen, under a summary that opens all the rest. */
export function ReceiptDesk({ payment, news, onShown }) {
  const styles = useReviewStyles();
  const [detailed, setDetailed] = useState(false);
  const minHeight = Math.ceil(useWindowDimensions().height / 2) + 1;
  const { receiptPath } = payment;
  return (
    <>
      <ScrollView style={styles.above}>
        {news ? (
          <Text variant="note" color="blue" numberOfLines={1} style={styles.news}>
            {`${t('review.next')} · ${news}`}
          </Text>
        ) : null}
        <Summary payment={payment} onPress={() => setDetailed(true)} />
      </ScrollView>
      <View style={[styles.receipt, { minHeight }]}>
        {receiptPath && (
          <FilePreview url={fileUrl(receiptPath)} label={t('payments.receipt')} onShown={onShown} />
        )}
      </View>
      {detailed && <DetailsSheet payment={payment} onClose={() => setDetailed(false)} />}
    </>
  );
}
