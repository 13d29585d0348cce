import { createStyles } from '../../styles';

export const usePaymentStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
  end: { alignItems: 'flex-end', maxWidth: '45%' },
  listHeading: { marginTop: 8 },
  figures: { padding: 12, borderRadius: 12, backgroundColor: colors.well },
  figure: { minWidth: '48%' },
  receipt: { borderRadius: 12, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
}));
