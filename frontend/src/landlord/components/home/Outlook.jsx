import { useNavigation } from '@react-navigation/native';
import { CompactRow, Text } from '../../../components';
import { RowsSection } from '../../../core/payments/RowsSection';
import { t } from '../../../locales';

/** What came in, and what is coming. Each figure opens the rows that make it up. */
export function Outlook({ home: { collected, dueSoon, endingSoon } }) {
  const navigation = useNavigation();
  const openBetween = (screen, { from, to }) => navigation.navigate(screen, { from, to });
  return (
    <RowsSection title={t('home.outlook')}>
      <CompactRow
        icon="cash-check"
        tone="green"
        title={t('home.collected')}
        amount={collected.amount}
        amountColor="accent"
        onPress={() => openBetween('Collected', collected)}
      />
      <CompactRow
        icon="calendar-clock"
        tone="blue"
        title={t('home.dueSoon')}
        amount={dueSoon.amount}
        onPress={() => openBetween('Installments', dueSoon)}
      />
      <CompactRow
        icon="calendar-end"
        tone="purple"
        title={t('home.endingSoon')}
        badge={<Text variant="strong">{endingSoon}</Text>}
        onPress={() => navigation.navigate('EndingLeases')}
      />
    </RowsSection>
  );
}
