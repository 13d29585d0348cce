import { session } from '../services/session';
import { useStore } from '../utils/store';

/** `{stage, user, role}`. The actions that change them are in `services/session`. */
export function useSession() {
  const { stage, user } = useStore(session);
  return { stage, user, role: user?.activeRole };
}
