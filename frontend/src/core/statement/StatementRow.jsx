import { useNavigation } from '@react-navigation/native';
import { toHalalas } from 'rental-lease-management/rules/money';
import { statementLineText } from 'rental-lease-management/rules/statement';
import { CompactRow, Text } from '../../components';
import { currentLocale, t } from '../../locales';
import { useFormat } from '../../locales/format';
import { standingOf } from './standing';

function recordOf({ confirmationId, installmentId, documentId }) {
  if (confirmationId) return ['Payment', { id: confirmationId }];
  if (installmentId) return ['Installment', { id: installmentId }];
  return documentId ? ['Document', { id: documentId }] : null;
}

function BalanceAfter({ balance }) {
  const format = useFormat();
  const { name, amount } = standingOf(balance);
  return (
    <Text variant="note" color="muted">
      {t(`statement.after.${name}`, { amount: format.money(amount) })}
    </Text>
  );
}

/** A line with the balance after it, or a payment under review, which has no `kind`. */
export function StatementRow({ line }) {
  const navigation = useNavigation();
  const { title, detail, references } = statementLineText(line, currentLocale());
  const record = recordOf(line);
  const isCredit = Boolean(line.kind) && toHalalas(line.credit) > 0;
  return (
    <CompactRow
      title={title}
      text={detail}
      date={line.date}
      remark={references}
      remarkColor="muted"
      amount={isCredit ? line.credit : (line.debit ?? line.amount)}
      amountColor={isCredit ? 'accent' : 'text'}
      badge={line.kind && <BalanceAfter balance={line.balance} />}
      onPress={record ? () => navigation.navigate(...record) : undefined}
    />
  );
}
