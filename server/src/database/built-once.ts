import type {Db} from './database';

/**
 * For a query on a busy route: Drizzle takes longer to build one than PostgreSQL takes to run it.
 * Write its values as `sql.placeholder`, and give them to `execute`.
 */
export function builtOnce<Query>(
  build: (db: Db) => {prepare(name: string): Query},
): (db: Db) => Query {
  const bySession = new WeakMap<object, Query>();
  return db => {
    const query = bySession.get(db._.session) ?? build(db).prepare('');
    bySession.set(db._.session, query);
    return query;
  };
}
