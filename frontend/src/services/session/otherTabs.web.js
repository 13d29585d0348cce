// A channel, because a duplicated tab on a shared device has the same session but its own storage.
const channel = new BroadcastChannel('session');

export const tellOtherTabs = (message) => channel.postMessage(message);

/** `listener` gets their messages, and `{event: 'stored', key}` when one changes lasting storage. */
export function listenToOtherTabs(listener) {
  channel.addEventListener('message', ({ data }) => listener(data));
  window.addEventListener('storage', ({ key }) => listener({ event: 'stored', key }));
  // A page that Back brings out of the browser's memory has heard nothing, not even a sign-out.
  window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
}
