import { useEffect, useRef } from 'react';
import { t } from '../../locales';
import { useTheme } from '../../styles';
import { shapeOf } from './pdfjs';

// Safari on a phone paints nothing on a larger canvas.
const MAX_PIXELS = 16_000_000;
// Pages that are only flung past, and the steps of a pinch, aren't worth drawing.
const SETTLE_MS = 80;

function startDrawing(page, cssWidth) {
  const width = Math.min(cssWidth * devicePixelRatio, Math.sqrt(MAX_PIXELS / shapeOf(page)));
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  // A canvas that inherits right-to-left garbles its text.
  Object.assign(canvas, {
    dir: 'ltr',
    width: Math.round(viewport.width),
    height: Math.round(viewport.height),
  });
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  return { canvas, task: page.render({ canvas, viewport }) };
}

// Gives the pixels back now, and not at the next garbage collection.
const free = (canvas) => canvas && Object.assign(canvas, { width: 0, height: 0 });

/** One page, drawn for its width. The last drawing stays, stretched, until the new one is done. */
export function PdfPage({ pdf, index, box, urgent, onShape, onError }) {
  const holder = useRef(null);
  const delay = useRef(urgent ? 0 : SETTLE_MS);
  const { width } = box;

  useEffect(() => {
    let wanted = true;
    let page, drawing;
    async function draw() {
      page = await pdf.getPage(index + 1);
      if (!wanted) return;
      delay.current = SETTLE_MS;
      onShape(index, shapeOf(page));
      drawing = startDrawing(page, width);
      await drawing.task.promise;
      if (!wanted) return;
      free(holder.current.firstChild);
      holder.current.replaceChildren(drawing.canvas);
      drawing = null;
    }
    const timer = setTimeout(
      () => draw().catch((error) => wanted && onError(error)),
      delay.current,
    );
    return () => {
      wanted = false;
      clearTimeout(timer);
      drawing?.task.cancel();
      free(drawing?.canvas);
      page?.cleanup();
    };
  }, [pdf, index, width, onShape, onError]);

  useEffect(() => {
    const element = holder.current;
    return () => void free(element.firstChild);
  }, []);

  const style = { position: 'absolute', background: useTheme().colors.paper, ...box };
  return (
    <div
      ref={holder}
      role="img"
      aria-label={t('files.page', { page: index + 1 })}
      data-page={index + 1}
      style={style}
    />
  );
}
