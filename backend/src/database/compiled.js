/**
 * A query of one fixed shape that is built once for each database, because building it takes
 * longer than running it. `build(db, values)` gets placeholders, so it can't branch on a value.
 * Returns `(context, values) => rows`, which runs in the context's transaction if it has one.
 */
export function compiledOnce(build) {
  const queries = new WeakMap();
  return async ({ database, db = database.db }, values) => {
    if (!queries.has(database)) {
      const placeholders = Object.keys(values).map((name) => [name, Symbol(name)]);
      queries.set(database, build(database.db, Object.fromEntries(placeholders)).compile());
    }
    const query = queries.get(database);
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === 'symbol' ? values[parameter.description] : parameter,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

/** `select(db)`, built once for each handle: a wide select that its callers go on to narrow. */
export function builtOnce(select) {
  const queries = new WeakMap();
  return (db) => {
    if (!queries.has(db)) queries.set(db, select(db));
    return queries.get(db);
  };
}
