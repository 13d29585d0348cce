import { session } from '../session/session';
import { downloadsEnded, openFile } from './downloads';

// Long enough for a screen that has just opened to ask for its own files.
const HEAD_START_MS = 150;

let lastInLine = Promise.resolve();

/** Fetches a `FilePreview` ahead of need, one at a time, and never beside what someone waits for. */
export function prefetchPreview(url) {
  lastInLine = lastInLine.then(async () => {
    await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
    await downloadsEnded();
    // A failure is shown when the file is opened, which tries again.
    if (session.get().user) await openFile({ url, size: 'page' }).catch(() => {});
  });
}
