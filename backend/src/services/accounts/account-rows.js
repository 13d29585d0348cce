import { ROLES } from '../../../../rules/enums.js';

const accountWith = (column) => (context, value) =>
  context.db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export const accountOf = accountWith('phone');

export const accountById = accountWith('id');

export const updateAccount = ({ db }, id, columns) =>
  db
    .updateTable('users')
    .set(columns)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();

export const presentUser = (user) => ({
  ...user,
  roles: ROLES.filter((role) => user[`${role}Since`]),
  payTo: {
    iban: user.iban,
    accountName: user.accountName,
    contactPhone: user.contactPhone,
    note: user.payToNote,
  },
});
