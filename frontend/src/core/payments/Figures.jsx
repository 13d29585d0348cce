import { Amount, Row, Stack, Text } from '../../components';
import { usePaymentStyles } from './payments.styles';

/** Amounts side by side, each `{label, amount, color}`. */
export function Figures({ figures }) {
  const styles = usePaymentStyles();
  return (
    <Row wrap align="flex-start" style={styles.figures}>
      {figures.filter(Boolean).map(({ label, amount, color = 'text' }) => (
        <Stack key={label} accessible gap={0} style={styles.figure}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Amount value={amount} variant="title" color={color} />
        </Stack>
      ))}
    </Row>
  );
}
