import { useEffect, useRef, useState } from 'react';
import { failureText } from '../services/api/client';
import { useOwnToast } from '../services/session/useOwnToast';

/**
 * A write's `failure`, `{text, error}`, for its screen or sheet to show. `report(error, explain)`
 * sets it unless `explain(error)` returns true. If the user has left by then, a toast says it.
 */
export function useFailure() {
  const showToast = useOwnToast();
  const [failure, setFailure] = useState(null);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  function report(error, explain) {
    const text = failureText(error);
    if (!isOpen.current) showToast(text, 'red');
    else if (!explain?.(error)) setFailure({ text, error });
  }
  return { failure, report, dismiss: () => setFailure(null) };
}
