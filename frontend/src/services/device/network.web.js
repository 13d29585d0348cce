export function watchNetwork(onChange) {
  const report = () => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
