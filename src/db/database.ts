import { migrate } from './migrations';
import type { Sql } from './sql';

export interface Database {
  /** Runs `work` alone: a connection cannot keep two overlapping transactions apart. */
  inTurn: <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;
  /** Within a turn: closes the connection, and uses another from then on. */
  replace: (connect: () => Promise<Sql>) => Promise<Sql>;
  close: () => Promise<void>;
}

/** Brings a connection to the current format, or closes it and throws. */
async function prepare(sql: Sql): Promise<Sql> {
  try {
    await migrate(sql);
    return sql;
  } catch (error) {
    await sql.closeAsync().catch(() => undefined);
    throw error;
  }
}

export async function prepareDatabase(connection: Sql): Promise<Database> {
  let sql = await prepare(connection);
  let lastTurn: Promise<unknown> = Promise.resolve();
  const inTurn: Database['inTurn'] = (work) => {
    const turn = lastTurn.then(() => work(sql));
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
  const replace: Database['replace'] = async (connect) => {
    await sql.closeAsync().catch(() => undefined);
    return (sql = await prepare(await connect()));
  };
  return { inTurn, replace, close: () => inTurn(() => sql.closeAsync()) };
}
