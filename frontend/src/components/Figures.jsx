import { createStyles } from '../styles';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Amount } from './values';

/** Amounts side by side, each `{label, amount, color}`. */
export function Figures({ figures }) {
  const styles = useStyles();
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

const useStyles = createStyles(({ colors }) => ({
  figures: { padding: 12, borderRadius: 12, backgroundColor: colors.well },
  figure: { minWidth: '48%' },
}));
