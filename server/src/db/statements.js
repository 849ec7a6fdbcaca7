/**
 * Defines a prepared statement for a frequent query, so that Drizzle builds and PostgreSQL parses it once.
 *
 * @param {string} name Unique across the server.
 * @param {(db: object) => object} buildQuery Returns a Drizzle query that uses `sql.placeholder`.
 * @returns {(context: object, values?: object) => Promise<object[]>}
 */
export function defineStatement(name, buildQuery) {
  const statementsByDatabase = new WeakMap();

  return function executeStatement({ db }, values) {
    if (!statementsByDatabase.has(db)) {
      statementsByDatabase.set(db, buildQuery(db).prepare(name));
    }
    return statementsByDatabase.get(db).execute(values);
  };
}
