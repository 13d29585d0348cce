import { sql } from 'kysely';

// When a tenant last changed their days of warning, so that one whose day has passed is still sent.
export const extendNotices = (db, { moment }) =>
  db.schema.alterTable('users').addColumn('warningChangedAt', sql.raw(moment)).execute();
