import pg from 'pg';

// Each connection keeps what it has prepared, so bulk statements and an endless variety go unnamed.
const LONGEST_PREPARED = 2000;
const MOST_PREPARED = 400;

const names = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (text.length <= LONGEST_PREPARED && names.size < MOST_PREPARED && !names.has(text)) {
    names.set(text, `statement_${names.size}`);
  }
  return names.get(text);
}

/** Names each of Drizzle's statements, so that PostgreSQL parses and plans it once a connection. */
export class PreparingClient extends pg.Client {
  override query(config: unknown, ...rest: unknown[]): never {
    const {text} = config as Partial<pg.QueryConfig>;
    const named = text ? {...(config as pg.QueryConfig), name: nameOf(text)} : config;
    return Reflect.apply(super.query, this, [named, ...rest]) as never;
  }
}
