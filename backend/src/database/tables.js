// The tables as the database itself describes them, so that no list can leave a new one out.

const isBookkeeping = (table) => table.startsWith('kysely_');

/** Each table as `{name, key, references: [{column, parent}]}`, parents first where they can be. */
export async function tablesOf({ db, keysQuery }, transaction = db) {
  const { rows } = await keysQuery.execute(transaction);
  const tables = new Map();
  const met = new Set();

  function add(name) {
    if (met.has(name) || isBookkeeping(name)) return;
    met.add(name);
    const own = rows.filter(({ table }) => table === name);
    const references = own.filter(({ parent }) => parent);
    const key = own.filter(({ parent }) => !parent).map(({ column }) => column);
    for (const parent of references.map((reference) => reference.parent).sort()) add(parent);
    tables.set(name, { name, key, references });
  }

  for (const name of rows.map(({ table }) => table).sort()) add(name);
  return [...tables.values()];
}

export const hasTable = async ({ db, keysQuery }, name, transaction = db) =>
  (await keysQuery.execute(transaction)).rows.some(({ table }) => table === name);
