import { DOCUMENT_TYPES } from '../../../../rules/enums.js';
import { action } from '../common/context.js';
import { allLandlords } from '../common/landlords.js';
import { advanceCounter } from './issuing.js';

/**
 * Leaves out the next `count` automatic numbers of each type, for every landlord, since those that
 * were issued after a restored backup are in people's hands. Gives the number of landlords.
 */
export const skipNumbers = action(async (context, count) => {
  const landlords = await allLandlords(context);
  for (const { id } of landlords) {
    for (const type of DOCUMENT_TYPES) await advanceCounter(context.db, id, type, count);
  }
  return landlords.length;
});
