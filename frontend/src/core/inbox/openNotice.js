import { destination } from '../../navigation/destination';
import { failureText } from '../../services/api/client';
import { awaitsReview, markRead } from '../../services/api/notifications';
import { switchRole } from '../../services/api/sessions';
import { session } from '../../services/session/session';
import { showToast } from '../../utils/toast';

const SCREENS = {
  lease: 'Contract',
  installment: 'Installment',
  confirmation: 'Payment',
  request: 'Request',
};

async function screenOf({ role, targetType, targetId }) {
  const reviewable = role === 'landlord' && targetType === 'confirmation';
  return reviewable && (await awaitsReview(targetId)) ? 'Review' : SCREENS[targetType];
}

/** Marks a notice read and opens its target, in the role that it is for. */
export async function openNotice(notice, cache) {
  const { id, read, role, targetId, userId } = notice;
  // A reminder from the phone's own alarm has no id.
  if (id && !read) {
    const predicate = ({ queryKey: [path] }) => ['/notifications', '/home'].includes(path);
    markRead(id).then(() => cache.invalidateQueries({ predicate }));
  }
  const name = await screenOf(notice);
  const { user } = session.get();
  if (user?.id !== userId) return;
  try {
    if (user.activeRole !== role) await switchRole(role);
    destination.set({ role, name, params: { id: targetId } });
  } catch (error) {
    showToast(failureText(error), 'red');
  }
}
