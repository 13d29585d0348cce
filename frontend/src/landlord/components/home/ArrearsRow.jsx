import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Amount, Row, Text, Touchable } from '../../../components';
import { CallButton } from '../../../core/contact/CallButton';
import { RemindButton } from '../../../core/contact/RemindButton';
import { tenantOf } from '../../../core/leases/tenantOf';
import { lateness } from '../../../core/payments/wording';
import { t } from '../../../locales';
import { useFormat } from '../../../locales/format';
import { createStyles } from '../../../styles';

/** Who owes what on one lease. Its dates run on under the two buttons. */
export function ArrearsRow({ arrears }) {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { leaseId, amount, count, oldestDueDate, unit, tenantPhone, declinedAt } = arrears;
  const tenant = tenantOf(arrears);
  const since = t('arrears.since', {
    installments: t('payments.installmentCount', { count }),
    date: format.dated(oldestDueDate),
  });
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Installments', { leaseId })}
        style={styles.main}
      >
        <Row spread style={styles.besideControls}>
          <Text variant="strong" numberOfLines={2} style={styles.fill}>
            {tenant}
          </Text>
          <Amount value={amount} variant="strong" color="red" />
        </Row>
        <Row spread style={styles.besideControls}>
          <Text variant="caption" color="secondary" numberOfLines={1} style={styles.fill}>
            {format.unit(unit)}
          </Text>
          <Text variant="caption" color="red">
            {lateness(arrears)}
          </Text>
        </Row>
        <Text variant="note" color="muted">
          {since}
        </Text>
      </Touchable>
      {Boolean(tenantPhone) && !declinedAt && (
        <Row gap={0} style={styles.controls}>
          <RemindButton iconOnly arrears={arrears} />
          <CallButton iconOnly phone={tenantPhone} name={tenant} />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  main: { paddingHorizontal: 16, paddingVertical: 6 },
  besideControls: { paddingEnd: 80 },
  fill: { flex: 1 },
  controls: { position: 'absolute', top: 6, end: 4 },
}));
