import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { openPdf, shapeOf } from './pdfjs';
import { MAX_ZOOM, offsetOf, PAGE_GAP, pageAt, pageTops, placeAt } from './pdfLayout';
import { PdfPage } from './PdfPage';
import { clamp } from './photoPose';
import { useZoomGestures } from './useZoomGestures';

export const ZOOMS_BY_BUTTON = true;

const SCROLLER = {
  position: 'absolute',
  inset: 0,
  overflowX: 'auto',
  overflowY: 'scroll',
  overflowAnchor: 'none',
  touchAction: 'pan-x pan-y',
};

/** Until a page is reached it is taken to have the first one's shape, so none is read in advance. */
function usePdf(uri, onLoad, onError) {
  const [pdf, setPdf] = useState(null);
  const [shapes, setShapes] = useState([]);

  useEffect(() => {
    let wanted = true;
    const opening = openPdf(uri);
    opening
      .then(async (opened) => {
        const shape = shapeOf(await opened.getPage(1));
        if (!wanted) return;
        setShapes(Array(opened.numPages).fill(shape));
        setPdf(opened);
        onLoad(opened.numPages);
      })
      .catch((error) => wanted && onError(error));
    return () => {
      wanted = false;
      // A failure to open was reported above.
      opening.then((opened) => opened.destroy()).catch(() => {});
    };
  }, [uri, onLoad, onError]);

  const onShape = useCallback(
    (index, shape) => setShapes((all) => (all[index] === shape ? all : all.with(index, shape))),
    [],
  );
  return { pdf, shapes, onShape };
}

function useWidth(element) {
  const [width, setWidth] = useState(0);
  useEffect(() => {
    // A covered screen has no size, and keeps its layout for when it returns.
    const observer = new ResizeObserver(([{ target }]) =>
      setWidth((last) => target.clientWidth || last),
    );
    observer.observe(element.current);
    return () => observer.disconnect();
  }, [element]);
  return width;
}

/** All pages in one scroll, of which only those near the screen exist. See the phone's twin. */
export function PdfPages({ ref, uri, label, onLoad, onPage, onError }) {
  const scroller = useRef(null);
  const { pdf, shapes, onShape } = usePdf(uri, onLoad, onError);
  const [zoom, setZoom] = useState(1);
  const width = Math.round(useWidth(scroller) * zoom);
  const tops = useMemo(() => pageTops(shapes, width), [shapes, width]);
  const [near, setNear] = useState({ first: 0, last: 0 });
  // What is at the top and across the middle of the screen stays there when the layout changes.
  const anchor = useRef({ place: 0, across: 0.5, scrollTop: 0 });

  const showNear = useCallback(() => {
    const { scrollTop, clientHeight } = scroller.current;
    const first = pageAt(tops, scrollTop - clientHeight / 2);
    const last = pageAt(tops, scrollTop + clientHeight * 1.5);
    setNear((now) => (now.first === first && now.last === last ? now : { first, last }));
  }, [tops]);

  const scrollToAnchor = useCallback(() => {
    const element = scroller.current;
    element.scrollTop = offsetOf(tops, anchor.current.place);
    element.scrollLeft = anchor.current.across * width - element.clientWidth / 2;
    anchor.current.scrollTop = element.scrollTop;
    showNear();
  }, [tops, width, showNear]);

  useLayoutEffect(() => {
    if (pdf) scrollToAnchor();
  }, [pdf, scrollToAnchor]);

  function onScroll({ currentTarget: { scrollTop, scrollLeft, clientWidth, clientHeight } }) {
    anchor.current.across = (scrollLeft + clientWidth / 2) / width;
    // Only the reader's own scrolling moves the anchor: a jump to a short last page keeps its number.
    if (scrollTop === anchor.current.scrollTop) return;
    Object.assign(anchor.current, { scrollTop, place: placeAt(tops, scrollTop) });
    // The reading line slides down the screen with the scroll, so it starts on the first page and
    // ends on the last.
    const line = scrollTop + (clientHeight * scrollTop) / Math.max(tops.at(-1) - clientHeight, 1);
    onPage(pageAt(tops, line) + 1);
    showNear();
  }

  const zoomBy = (factor) => setZoom((now) => clamp(now * factor, 1, MAX_ZOOM));
  useZoomGestures(scroller, zoomBy);
  useImperativeHandle(ref, () => ({
    zoomBy,
    goTo(page) {
      anchor.current.place = page - 1;
      scrollToAnchor();
      onPage(page);
    },
  }));

  const indexes = pdf && width > 0 ? [...shapes.keys()].slice(near.first, near.last + 1) : [];
  return (
    <div
      ref={scroller}
      dir="ltr"
      role="document"
      aria-label={label}
      tabIndex={0}
      onScroll={onScroll}
      style={SCROLLER}
    >
      <div style={{ position: 'relative', width, height: tops.at(-1) }}>
        {indexes.map((index) => (
          <PdfPage
            key={index}
            box={{ top: tops[index], width, height: tops[index + 1] - tops[index] - PAGE_GAP }}
            urgent={index === 0}
            {...{ pdf, index, onShape, onError }}
          />
        ))}
      </div>
    </div>
  );
}
