import { createStyles } from '../../styles';
import { fonts } from '../../styles/typography';

export const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  green: { backgroundColor: colors.header },
  hero: {
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingBottom: 64,
    borderBottomStartRadius: 28,
    borderBottomEndRadius: 28,
  },
  topRow: { alignSelf: 'stretch', minHeight: 56 },
  atEnd: { justifyContent: 'flex-end' },
  language: {
    minHeight: 44,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  mark: { padding: 8, marginBottom: 10, borderRadius: 22, backgroundColor: colors.paper },
  column: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    marginTop: -40,
    paddingHorizontal: 16,
  },
  card: { padding: 20, gap: 16, borderRadius: 20 },
  boxes: { gap: 8 },
  box: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: 12,
    fontFamily: fonts.bold,
    fontWeight: 'normal',
    color: colors.text,
    backgroundColor: colors.page,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
