import { session } from './session';
import { useStore } from '../../utils/store';

/** `{stage, user, role, deleted}`. The actions that change them are in `api/sessions`. */
export function useSession() {
  const { stage, user, deleted } = useStore(session);
  return { stage, user, role: user?.activeRole, deleted };
}
