import { useState } from 'react';
import { sumOf, toDecimal } from 'rental-lease-management/rules/money';
import { Amount, Button, Card, Divider, Row, Section, Stack, Text } from '../../components';
import { t } from '../../locales';
import { usePaymentTableStyles } from './paymentTable.styles';

const FOLDED_ROWS = 12;

/**
 * `rows` are `{seq, amount}` in halalas, and `renderWhen(row)` says when one falls due. A long
 * table is folded, but keeps its last row in sight: that is the one that can differ.
 */
export function PaymentTable({ title, rows, renderWhen }) {
  const styles = usePaymentTableStyles();
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && rows.length > FOLDED_ROWS;
  const count = (
    <Text variant="label" color="secondary">
      {t('leases.paymentCount', { count: rows.length })}
    </Text>
  );
  const line = (row) => (
    <Row key={row.seq} role="listitem" gap={12}>
      <Text variant="label" color="secondary" align="center" style={styles.seq}>
        {row.seq}
      </Text>
      <Stack grow>{renderWhen(row)}</Stack>
      <Amount value={toDecimal(row.amount)} variant="strong" color="text" />
    </Row>
  );
  return (
    <Section title={title} action={count}>
      <Card>
        <Stack role="list" aria-label={title}>
          {(folded ? rows.slice(0, 3) : rows.slice(0, -1)).map(line)}
          {folded && (
            <Stack role="listitem">
              <Button
                compact
                variant="outline"
                icon="dots-horizontal"
                title={t('leases.showAllPayments')}
                onPress={() => setUnfolded(true)}
              />
            </Stack>
          )}
          {line(rows.at(-1))}
        </Stack>
        <Divider />
        <Row spread wrap>
          <Text variant="heading">{t('leases.total')}</Text>
          <Amount value={toDecimal(sumOf(rows, (row) => row.amount))} />
        </Row>
      </Card>
    </Section>
  );
}
