import { createStyles } from '../../../styles';

export const useOfferStyles = createStyles(({ colors }) => ({
  document: {
    height: 420,
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
