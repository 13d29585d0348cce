import { useState } from 'react';
import { showToast } from '../../utils/toast';
import { session } from './session';

/** `showToast` for a reply that may come late: once its account has left, it shows nothing. */
export function useOwnToast() {
  const [ownerId] = useState(session.get().user?.id);
  return (text, tone) => session.get().user?.id === ownerId && showToast(text, tone);
}
