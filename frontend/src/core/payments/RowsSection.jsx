import { View } from 'react-native';
import { Card, Section } from '../../components';
import { usePaymentStyles } from './payments.styles';

/** A titled card of compact rows. */
export function RowsSection({ title, children }) {
  const styles = usePaymentStyles();
  return (
    <Section title={title}>
      <Card style={styles.rowsCard}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </Section>
  );
}
