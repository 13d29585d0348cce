import { View } from 'react-native';
import { Amount, Button, CheckRow, PagedList, Row, Sheet, Stack, Text } from '../../../components';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { usePaymentStyles } from '../payments.styles';
import { installmentName, purposeOf } from '../wording';

/** Ticks the installments that one payment is for. The first of those `named` stays ticked. */
export function AlsoPaySheet({ payable, plan: { named, due }, onChange, onClose }) {
  const styles = usePaymentStyles();
  const format = useFormat();
  const [own, ...also] = named;
  const ticked = new Set(named.map(({ id }) => id));

  const renderRow = (row) => (
    <View style={styles.inset}>
      <CheckRow
        title={installmentName(row)}
        text={purposeOf(row)}
        date={row.dueDate}
        amount={row.balance}
        checked={ticked.has(row.id)}
        disabled={row.id === own.id}
        onChange={(on) => onChange(on ? [...also, row] : also.filter(({ id }) => id !== row.id))}
      />
    </View>
  );
  const footer = (
    <Row gap={12} style={styles.sheetTotal}>
      <Stack accessible gap={0} grow>
        <Text variant="caption" color="secondary">
          {t('payments.alsoPayTotal')}
        </Text>
        <Amount value={due} variant="title" />
      </Stack>
      <Button grow title={t('common.done')} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet visible tall title={t('payments.alsoPayTitle')} {...{ onClose, footer }}>
      <PagedList
        flush
        list={{ data: payable, items: payable }}
        groupOf={({ unit }) => format.unit(unit)}
        renderItem={renderRow}
      />
    </Sheet>
  );
}
