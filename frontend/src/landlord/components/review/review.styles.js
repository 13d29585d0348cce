import { createStyles } from '../../../styles';

export const useReviewStyles = createStyles(({ colors, tones }) => ({
  fill: { flex: 1 },
  // With large text this gives way and scrolls, and the receipt keeps its half of the screen.
  above: { flexGrow: 0, flexShrink: 1, backgroundColor: colors.card },
  news: { paddingHorizontal: 16, paddingVertical: 4, backgroundColor: tones.blue.background },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 16,
    paddingEnd: 8,
    paddingVertical: 8,
  },
  marks: { marginTop: 4 },
  receipt: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
}));
