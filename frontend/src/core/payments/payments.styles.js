import { createStyles } from '../../styles';

export const usePaymentStyles = createStyles(() => ({
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
  link: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 4 },
  inset: { paddingHorizontal: 16 },
  padded: { padding: 16 },
  tight: { paddingVertical: 12, gap: 8 },
  sheetTotal: { paddingTop: 10 },
  rowsCard: { padding: 0, overflow: 'hidden' },
  // The card's own edge stands for the last row's rule.
  rows: { marginBottom: -1 },
}));
