import { useState } from 'react';
import { isolate } from 'rental-lease-management/rules/format';
import { sumOf, toDecimal } from 'rental-lease-management/rules/money';
import {
  Amount,
  Button,
  Card,
  DateText,
  Divider,
  Icon,
  Row,
  Section,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { t } from '../../locales';
import { usePaymentTableStyles } from './paymentTable.styles';

const FOLDED_ROWS = 12;
const FOLDED_ROWS_TO_EDIT = 36;

export const renderDueDate = ({ dueDate }) => <DateText value={dueDate} />;

function Line({ row, renderWhen, onEdit }) {
  const styles = usePaymentTableStyles();
  const opens = onEdit && !row.locked;
  const cells = (
    <Row gap={onEdit ? 8 : 12}>
      <Text variant="label" color="secondary" align="center" style={styles.seq}>
        {row.seq}
      </Text>
      <Stack gap={0} grow>
        {row.label ? (
          <Text variant="label" color="blue">
            {isolate(row.label)}
          </Text>
        ) : null}
        {renderWhen(row)}
        {row.note ? (
          <Text variant="note" color="secondary">
            {row.note}
          </Text>
        ) : null}
      </Stack>
      <Amount value={toDecimal(row.amount)} variant="strong" color="text" />
      {onEdit && (
        <Icon name={opens ? 'pencil-outline' : 'lock-outline'} color={opens ? 'accent' : 'muted'} />
      )}
    </Row>
  );
  return (
    <Stack role="listitem">
      {opens ? <Touchable onPress={() => onEdit(row)}>{cells}</Touchable> : cells}
    </Stack>
  );
}

/**
 * `rows` are `{seq, amount, label?, note?}` in halalas, and `renderWhen(row)` says when one falls
 * due. A long table is folded, but keeps its last row in sight: that is the one that can differ.
 * With `onEdit(row)`, a row that isn't `locked` can be pressed.
 */
export function PaymentTable({ title, rows, renderWhen, onEdit }) {
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && rows.length > (onEdit ? FOLDED_ROWS_TO_EDIT : FOLDED_ROWS);
  const count = (
    <Text variant="label" color="secondary">
      {t('payments.installmentCount', { count: rows.length })}
    </Text>
  );
  const line = (row) => <Line key={row.seq} {...{ row, renderWhen, onEdit }} />;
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
          {rows.slice(-1).map(line)}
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
