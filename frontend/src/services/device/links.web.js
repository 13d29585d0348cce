/** In a browser, each link starts the app anew. */
export function watchLinks(onLink) {
  onLink(window.location.pathname + window.location.search);
  return () => {};
}
