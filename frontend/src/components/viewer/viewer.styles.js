import { StyleSheet } from 'react-native';
import { createStyles } from '../../styles';

const TOOLBAR_HEIGHT = 48;
const centred = { alignItems: 'center', justifyContent: 'center' };

export const useViewerStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.border },
  fill: { flex: 1 },
  loading: { ...centred, flex: 1, gap: 12, backgroundColor: colors.page },
  progress: { width: 180 },
  opening: { ...StyleSheet.absoluteFill, ...centred },
  failure: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.page },
  aboveToolbar: { ...StyleSheet.absoluteFill, bottom: TOOLBAR_HEIGHT },
  photoStage: { ...centred, flex: 1, overflow: 'hidden' },
  photo: { position: 'absolute', pointerEvents: 'none', backgroundColor: colors.paper },
  toolbar: {
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  position: {
    minHeight: 44,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
}));
