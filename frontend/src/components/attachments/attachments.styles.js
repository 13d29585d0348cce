import { createStyles } from '../../styles';

const centred = { alignItems: 'center', justifyContent: 'center' };

export const useAttachmentStyles = createStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: 12,
    backgroundColor: colors.card,
  },
  invalidTile: { borderColor: colors.error },
  source: { ...centred, flex: 1, minHeight: 80, padding: 8, gap: 2 },
  offers: { marginTop: 6 },

  thumbnail: {
    ...centred,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 12,
    backgroundColor: colors.well,
  },
  picture: { width: '100%', height: '100%', backgroundColor: colors.paper },
  preview: { flex: 1, overflow: 'hidden', backgroundColor: colors.well },
  previewContent: { flexGrow: 1 },
  previewPicture: { width: '100%', backgroundColor: colors.paper },
  expandMark: {
    ...centred,
    position: 'absolute',
    bottom: 8,
    end: 8,
    width: 36,
    height: 36,
    borderRadius: 18,
    pointerEvents: 'none',
    backgroundColor: colors.scrim,
  },
  fileRow: {
    padding: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 12,
    backgroundColor: colors.card,
  },
  photoProgress: { position: 'absolute', start: 8, end: 8, bottom: 8 },
  removePhoto: { ...centred, position: 'absolute', top: 0, end: 0, width: 44, height: 44 },
  removeMark: {
    ...centred,
    width: 28,
    height: 28,
    borderRadius: 14,
    backgroundColor: colors.scrim,
  },

  cameraScreen: { flex: 1, backgroundColor: colors.stage },
  viewfinder: { flex: 1 },
  cameraBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: 20,
  },
  shutter: { padding: 4, borderWidth: 3, borderColor: colors.onPrimary, borderRadius: 40 },
  shutterFace: { width: 58, height: 58, borderRadius: 29, backgroundColor: colors.onPrimary },
  faded: { opacity: 0.4 },
}));
