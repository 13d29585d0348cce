import { useImperativeHandle, useRef } from 'react';
import Pdf from 'react-native-pdf';
import { MAX_ZOOM, PAGE_GAP } from './pdfLayout';
import { useViewerStyles } from './viewer.styles';

const FIT_WIDTH = 0;

// A changed prop reloads the document on Android, and returns to the `page` prop's page on iOS.
// So none ever changes, and zooming is left to the pinch and the double tap.
export const ZOOMS_BY_BUTTON = false;

/** All pages of a PDF on the phone's disk, in one scroll. `ref` has `goTo(page)`. */
export function PdfPages({ ref, uri, label, onLoad, onPage, onError }) {
  const styles = useViewerStyles();
  const pdf = useRef(null);
  useImperativeHandle(ref, () => ({ goTo: (page) => pdf.current.setPage(page) }));

  return (
    <Pdf
      ref={pdf}
      accessibilityLabel={label}
      source={{ uri }}
      trustAllCerts={false}
      enableDoubleTapZoom
      fitPolicy={FIT_WIDTH}
      spacing={PAGE_GAP}
      maxScale={MAX_ZOOM}
      renderActivityIndicator={() => null}
      onLoadComplete={(pages) => onLoad(pages)}
      onPageChanged={(page) => onPage(page)}
      onError={onError}
      style={styles.frame}
    />
  );
}
