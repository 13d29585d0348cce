import { createStyles } from '../../../styles';

export const useOfferStyles = createStyles(({ colors }) => ({
  document: {
    // A whole A4 page, so that the picture doesn't scroll inside the screen.
    aspectRatio: 0.7,
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
