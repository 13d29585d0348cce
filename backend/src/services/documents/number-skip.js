import { DOCUMENT_TYPES } from '../../../../rules/enums.js';
import { action } from '../common/context.js';
import { advanceCounter } from './issuing.js';

/**
 * Leaves out the next `count` automatic numbers of each type, for every landlord, since those that
 * were issued after a restored backup are in people's hands. Gives the number of landlords.
 */
export const skipNumbers = action(async ({ db }, count) => {
  const landlords = await db
    .selectFrom('users')
    .select('id')
    .where('landlordSince', 'is not', null)
    .where('deletedAt', 'is', null)
    .execute();
  for (const { id } of landlords) {
    for (const type of DOCUMENT_TYPES) await advanceCounter(db, id, type, count);
  }
  return landlords.length;
});
