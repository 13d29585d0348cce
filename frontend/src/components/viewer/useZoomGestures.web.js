import { useEffect, useEffectEvent } from 'react';

const spread = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);

/** Turns a pinch on a screen or a touchpad into `zoomBy(factor)`, leaving scrolling to the browser. */
export function useZoomGestures(scroller, zoomBy) {
  const zoom = useEffectEvent(zoomBy);

  useEffect(() => {
    const listening = new AbortController();
    const on = (type, listener) =>
      scroller.current.addEventListener(type, listener, {
        passive: false,
        signal: listening.signal,
      });
    let distance;

    on('touchstart', ({ touches }) => (distance = touches.length === 2 ? spread(touches) : null));
    on('touchmove', (event) => {
      if (!distance || event.touches.length !== 2) return;
      if (event.cancelable) event.preventDefault();
      zoom(spread(event.touches) / distance);
      distance = spread(event.touches);
    });
    on('wheel', (event) => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      zoom(Math.exp(-event.deltaY / 200));
    });
    return () => listening.abort();
  }, [scroller]);
}
