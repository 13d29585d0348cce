import { Amount, Card, DateText, IconTile, Row, Stack, Text } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { InstallmentBadge } from '../payments/badges';
import { usePaymentStyles } from '../payments/payments.styles';
import { installmentName, isPositive, lateness } from '../payments/wording';

function remarksOn({ amount, paid, waived, balance, paidAt }, format) {
  const share = { paid: format.money(paid), amount: format.money(amount) };
  return [
    isPositive(paid) && isPositive(balance) && t('payments.paidOf', share),
    isPositive(waived) && `${t('payments.waived')}: ${format.money(waived)}`,
    paidAt && isPositive(paid) && `${t('payments.paidOn')}: ${format.date(paidAt)}`,
  ].filter(Boolean);
}

export function ScheduleRow({ installment, group: { icon, tone }, onPress }) {
  const styles = usePaymentStyles();
  const remarks = remarksOn(installment, useFormat());
  const { dueDate, amount, balance, overdue, status } = installment;
  return (
    <Card onPress={onPress}>
      <Row gap={12} align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Stack gap={0} grow>
          <Text variant="heading">{installmentName(installment)}</Text>
          <DateText value={dueDate} variant="body" color="secondary" />
        </Stack>
        <Stack gap={4} style={styles.end}>
          <Amount
            value={isPositive(balance) ? balance : amount}
            color={status === 'cancelled' ? 'muted' : 'text'}
          />
          <InstallmentBadge installment={installment} />
          {overdue && (
            <Text variant="caption" color="red" align="end">
              {lateness(installment)}
            </Text>
          )}
        </Stack>
      </Row>
      {remarks.length > 0 && (
        <Text variant="caption" color="secondary">
          {remarks.join(' · ')}
        </Text>
      )}
    </Card>
  );
}
