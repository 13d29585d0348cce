import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { accountStorage } from '../../services/session/accountData';
import { useSession } from '../../services/session/useSession';
import { changesIn } from './changes';

// A draft that can't be read must not keep its form from opening.
const read = (store, slot) =>
  store
    .getItem(slot)
    .then(JSON.parse)
    .catch(() => null);

/**
 * Keeps a form's values under `name`, together with its idempotency key: after a restart, sending
 * the draft again can't make a second record. Without a name nothing is stored. An `edit` keeps
 * only what differs from `base`, so that it can't bring old values back over newer ones.
 */
export function useDraft(name, form, { base, edit, prefill }) {
  const { stage, user } = useSession();
  const owner = user?.id ?? stage;
  const store = useMemo(() => name && accountStorage(owner), [name, owner]);
  const slot = `draft:${name}`;
  const key = useRef(null);
  const [state, setState] = useState(name ? 'loading' : 'blank');

  async function save() {
    if (!store) return;
    const values = form.getValues();
    const changes = changesIn(values, base);
    const worthKeeping = key.current || Object.keys(changes).length > 0;
    const draft = JSON.stringify({ key: key.current, values: edit ? changes : values });
    // Full storage costs the draft, not the form.
    await (worthKeeping ? store.setItem(slot, draft) : store.removeItem(slot)).catch(() => {});
  }

  /** The key to send the form with. It is stored first, in case the app dies on the way. */
  async function keyToSend({ fresh } = {}) {
    if (fresh || !key.current) key.current = randomUUID();
    await save();
    return key.current;
  }

  async function clear() {
    key.current = null;
    setState('blank');
    if (store) await store.removeItem(slot);
  }

  const restore = useEffectEvent((draft) => {
    const values = draft?.values ?? prefill;
    key.current = draft?.key;
    if (values) form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
    setState(values ? 'restored' : 'blank');
  });
  // A reset names no field, and is no edit. Nor may anything overwrite a draft yet to be read.
  const onChange = useEffectEvent((field) => field && state !== 'loading' && save());

  useEffect(() => {
    if (!store) return;
    let mounted = true;
    read(store, slot).then((draft) => mounted && restore(draft));
    const watcher = form.watch((_, change) => onChange(change.name));
    return () => {
      mounted = false;
      watcher.unsubscribe();
    };
  }, [store, slot, form]);

  return { ready: state !== 'loading', restored: state === 'restored', keyToSend, clear };
}
