import { useEffect, useState } from 'react';
import { online } from '../api/connection';
import { forgetFile, openFile } from './downloads';

/** `{file, progress, error, retry}` for a URL. Give the component a `key` if the URL can change. */
export function useFile({ url, version, size }) {
  const [state, setState] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!url) return;
    let current = true;
    const update = (next) => current && setState(next);
    update({});
    const advance = (progress) => update({ progress });
    openFile({ url, version, size }, advance).then(
      (file) => update({ file }),
      (error) => update({ error }),
    );
    return () => void (current = false);
  }, [url, version, size, attempt]);

  useEffect(() => {
    if (state.error) return online.subscribe((back) => back && setAttempt((count) => count + 1));
  }, [state.error]);

  function retry() {
    if (state.file) forgetFile({ url, version, size });
    setState({});
    setAttempt((count) => count + 1);
  }

  return { ...state, retry };
}
