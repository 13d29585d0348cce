/** Every landlord who still has an account, as `{id}`. */
export const allLandlords = ({ db }) =>
  db
    .selectFrom('users')
    .select('id')
    .where('landlordSince', 'is not', null)
    .where('deletedAt', 'is', null)
    .execute();
