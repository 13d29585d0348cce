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
  document: 'Document',
};

async function placeOf({ role, kind, targetType, targetId: id, commentId }) {
  if (kind === 'overdue' && targetType === 'lease')
    return { name: 'Schedule', params: { leaseId: id } };
  const reviewable = role === 'landlord' && targetType === 'confirmation';
  const name = reviewable && (await awaitsReview(id)) ? 'Review' : SCREENS[targetType];
  return { name, params: commentId ? { id, commentId } : { id } };
}

/** Marks a notice read and opens its target, in the role that it is for. */
export async function openNotice(notice, cache) {
  const { id, read, role, userId } = notice;
  // A reminder from the phone's own alarm has no id.
  if (id && !read) markRead(id, cache);
  const place = await placeOf(notice);
  const { user } = session.get();
  if (user?.id !== userId) return;
  try {
    if (user.activeRole !== role) await switchRole(role);
    destination.set({ role, ...place });
  } catch (error) {
    showToast(failureText(error), 'red');
  }
}
