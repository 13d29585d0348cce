import { createStyles } from '../../styles';

export const usePaymentStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
  end: { alignItems: 'flex-end', maxWidth: '45%' },
  receipt: { borderRadius: 12, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
}));
