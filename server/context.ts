import type { Database } from './db/tables';
import type { Mailer } from './mail/mailer';

/** What every feature is handed. */
export interface Context {
  db: Database;
  mailer: Mailer;
  /** The only clock that a rule may read, so that the stand-in can move it. */
  now(): Date;
  stockZero(): boolean;
  /** The stand-in is set to fail. */
  outage(): boolean;
  rateLimits: boolean;
  accountLog: string | undefined;
  log(line: string): void;
}
