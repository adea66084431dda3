import { migrate } from './migrations';
import type { Sql } from './sql';

export interface Database {
  /** Runs `work` alone: a connection cannot keep two overlapping transactions apart. */
  inTurn: <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

/** Brings a connection to the current format, or closes it and throws. */
export async function prepareDatabase(sql: Sql): Promise<Database> {
  try {
    await migrate(sql);
  } catch (error) {
    await sql.closeAsync();
    throw error;
  }

  let lastTurn: Promise<unknown> = Promise.resolve();
  const inTurn: Database['inTurn'] = (work) => {
    const turn = lastTurn.then(() => work(sql));
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
  return { inTurn, close: () => inTurn(() => sql.closeAsync()) };
}
