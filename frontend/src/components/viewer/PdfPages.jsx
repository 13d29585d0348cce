import { useImperativeHandle, useRef, useState } from 'react';
import Pdf from 'react-native-pdf';
import { MAX_ZOOM, PAGE_GAP } from './pdfLayout';
import { clamp } from './photoPose';
import { useViewerStyles } from './viewer.styles';

const FIT_WIDTH = 0;

/** All pages of a PDF on the phone's disk, in one scroll. `ref` has `goTo(page)` and `zoomBy`. */
export function PdfPages({ ref, uri, label, onLoad, onPage, onError }) {
  const styles = useViewerStyles();
  const pdf = useRef(null);
  // Android reloads the document whenever a prop changes, so a pinch must not set `scale`.
  const pinchedTo = useRef(1);
  const [scale, setScale] = useState(1);

  useImperativeHandle(ref, () => ({
    goTo: (page) => pdf.current.setPage(page),
    zoomBy(factor) {
      const next = clamp(pinchedTo.current * factor, 1, MAX_ZOOM);
      if (next === pinchedTo.current) return;
      pinchedTo.current = next;
      // After a pinch the prop may hold this value already, and only a change reaches the view.
      setScale(next === scale ? next + 0.001 : next);
    },
  }));

  return (
    <Pdf
      ref={pdf}
      accessibilityLabel={label}
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      spacing={PAGE_GAP}
      scale={scale}
      maxScale={MAX_ZOOM}
      renderActivityIndicator={() => null}
      onScaleChanged={(zoom) => (pinchedTo.current = zoom)}
      onLoadComplete={(pages) => onLoad(pages)}
      onPageChanged={(page) => onPage(page)}
      onError={onError}
      style={styles.frame}
    />
  );
}
