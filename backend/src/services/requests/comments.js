import { filtered } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { mapPage, page } from '../../database/paging.js';
import { action } from '../common/context.js';
import { leaseIdOf, partyOf } from '../common/access.js';
import { findRequest } from './request-view.js';
import { tellOtherParty } from './requests.js';
import { lockLease } from '../common/locks.js';

const presentComment = (comment, request) => ({
  ...comment,
  by: partyOf(request, { id: comment.authorId }),
});

export async function listComments(context, requestId, { from, ...paging }) {
  const request = await findRequest(context, requestId);
  const query = filtered(
    context.db.selectFrom('comments').selectAll().where('requestId', '=', requestId),
    ['id', '>=', from],
  );
  return mapPage(await page(query, { by: ['id'], direction: 'asc' }, paging), (comment) =>
    presentComment(comment, request),
  );
}

export const addComment = action(async (context, requestId, { body }) => {
  const { db, user, now } = context;
  const lease = await lockLease(context, await leaseIdOf(context, 'requests', requestId));
  const request = await findRequest(context, requestId);
  const comment = { id: newId(), requestId, authorId: user.id, body, createdAt: now };
  await db.insertInto('comments').values(comment).execute();
  await db.updateTable('requests').set({ updatedAt: now }).where('id', '=', requestId).execute();
  await tellOtherParty(context, lease, request, 'request_commented', { commentId: comment.id });
  return presentComment(comment, request);
});
