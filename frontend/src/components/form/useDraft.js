import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useSession } from '../../services/session/useSession';
import { accountStorage } from '../../services/session/accountData';

/**
 * Keeps a form's values under `name`, together with its idempotency key: after a restart, sending
 * the draft again can't make a second record. Without a name nothing is stored.
 */
export function useDraft(name, form) {
  const userId = useSession().user?.id;
  const store = useMemo(() => name && accountStorage(userId), [name, userId]);
  const slot = `draft:${name}`;
  const key = useRef(null);
  const [state, setState] = useState(name ? 'loading' : 'blank');

  const currentKey = () => (key.current ??= randomUUID());

  async function save() {
    if (!store) return;
    await store.setItem(slot, JSON.stringify({ key: currentKey(), values: form.getValues() }));
  }

  async function clear() {
    key.current = null;
    setState('blank');
    if (store) await store.removeItem(slot);
  }

  const restore = useEffectEvent((draft) => {
    key.current = draft?.key;
    if (draft) form.reset({ ...form.getValues(), ...draft.values }, { keepDefaultValues: true });
    setState(draft ? 'restored' : 'blank');
  });
  // A reset names no field, and is no edit.
  const onChange = useEffectEvent((field) => field && save());

  useEffect(() => {
    if (!store) return;
    let mounted = true;
    store.getItem(slot).then((text) => mounted && restore(JSON.parse(text)));
    const watcher = form.watch((_, change) => onChange(change.name));
    return () => {
      mounted = false;
      watcher.unsubscribe();
    };
  }, [store, slot, form]);

  return { ready: state !== 'loading', restored: state === 'restored', currentKey, save, clear };
}
