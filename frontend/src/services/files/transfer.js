import { client } from '../api/client';

const STALL_MS = 20_000;
// "All sent" means handed to the system, whose buffer may take long to drain on a weak signal.
const REPLY_MS = 90_000;

/** A request that may take any time while bytes move. `onProgress` gets a fraction of one. */
export async function transfer(request, onProgress) {
  const stalled = new AbortController();
  let timer;
  let ended = false;
  function allow(milliseconds) {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), milliseconds);
  }
  function advance({ progress = 0 }) {
    // axios throttles these reports, so the last one can come after the end.
    if (ended) return;
    allow(progress < 1 ? STALL_MS : REPLY_MS);
    onProgress(progress);
  }

  allow(STALL_MS);
  try {
    const watcher = request.data ? 'onUploadProgress' : 'onDownloadProgress';
    return await client.request({
      ...request,
      timeout: 0,
      signal: stalled.signal,
      [watcher]: advance,
    });
  } finally {
    ended = true;
    clearTimeout(timer);
  }
}

/** The server gave no verdict on the request, so trying again may work. */
export const isInterrupted = (error) =>
  Boolean(error.isAxiosError) && !(error.response?.status < 500);
