import { createStyles } from '../../styles';

export const usePaymentTableStyles = createStyles(({ colors }) => ({
  seq: {
    minWidth: 32,
    padding: 4,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
}));
