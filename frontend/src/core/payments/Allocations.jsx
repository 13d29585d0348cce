import { useNavigation } from '@react-navigation/native';
import { Badge, CompactRow } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { RowsSection } from './RowsSection';
import { installmentName, isPositive, purposeOf, stands, unitsIn } from './wording';

/** Where the money went, then the installments that it names without reaching. */
function rowsOf(payment) {
  const { lines, allocations } = payment;
  const bare = (line, badge) => ({ ...line, amount: null, badge });
  if (!stands(payment) || !allocations) return lines.map((line) => bare(line));
  const reached = new Set(allocations.map(({ installmentId }) => installmentId));
  return [
    ...allocations.map((row) => ({
      ...row,
      badge: row.inFull
        ? { label: t('payments.inFull'), tone: 'green' }
        : { label: t('payments.inPart'), tone: 'amber' },
    })),
    ...lines
      .filter(({ installmentId }) => !reached.has(installmentId))
      .map((line) =>
        isPositive(line.waived)
          ? bare(line)
          : bare(line, { label: t('payments.notReached'), tone: 'gray' }),
      ),
  ];
}

/** What a payment pays, each row leading to its installment. `onLeave` precedes that. */
export function Allocations({ payment, onLeave }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { party, status, credit = '0.00', creditSpent = '0.00', waived } = payment;
  const rows = rowsOf(payment);
  const severalUnits = unitsIn(rows).length > 1;
  const counts = stands(payment);
  function open({ installmentId }) {
    onLeave?.();
    navigation.navigate('Installment', { id: installmentId });
  }
  return (
    <RowsSection title={t(`payments.pays.${counts ? status : 'other'}`)}>
      {rows.map((row) => (
        <CompactRow
          key={row.installmentId}
          title={[installmentName(row), severalUnits && format.unit(row.unit)]
            .filter(Boolean)
            .join(' · ')}
          text={purposeOf(row)}
          date={row.dueDate}
          amount={row.amount}
          badge={row.badge && <Badge {...row.badge} />}
          onPress={() => open(row)}
        />
      ))}
      {counts && isPositive(credit) && (
        <CompactRow
          title={t(`payments.credit.${party}`)}
          text={
            isPositive(creditSpent) &&
            t('payments.creditSpent', { amount: format.money(creditSpent) })
          }
          amount={credit}
        />
      )}
      {isPositive(waived) && <CompactRow title={t('payments.waived')} amount={waived} />}
    </RowsSection>
  );
}
