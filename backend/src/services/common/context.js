import { todayInRiyadh } from '../../../../rules/dates.js';

/**
 * What every service takes first: the server's parts, one reading of the clock, and the caller.
 * `around` wraps the work of a transaction, so that a stored reply commits with its action.
 */
export function createContext(
  parts,
  { user, session, locale, around = (context, work) => work(context) } = {},
) {
  const { db, lock, transact } = parts.database;
  const moment = parts.clock();
  const context = {
    ...parts,
    db,
    workshop: parts.workshop?.forAccount(user?.id),
    user,
    session,
    locale,
    now: moment.toISOString(),
    today: todayInRiyadh(moment),
    fromNow: (milliseconds) => new Date(moment.getTime() + milliseconds).toISOString(),
    // The inner context replaces `db`, since the outer handle would wait on its own transaction.
    transact: (work) =>
      transact(user?.id, (trx) =>
        around({ ...context, db: trx, lock: (name) => lock(trx, name) }, work),
      ),
  };
  return context;
}

/** Makes a service that runs in one transaction. */
export const action =
  (work) =>
  (context, ...input) =>
    context.transact((inner) => work(inner, ...input));
