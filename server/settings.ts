import type { FastifyInstance } from 'fastify';

export interface ServerOptions {
  /** PostgreSQL. Without it the database is SQLite: a file in `dataDir`, or memory when that is absent too. */
  databaseUrl?: string;
  dataDir?: string;
  /** The file of account events that a restore needs. By default it lies in `dataDir`. */
  accountLog?: string;
  /** How long PostgreSQL gets for a statement; 0 is no limit. */
  statementMs?: number;
  /** How long a request waits for its mail to be sent. */
  mailWaitMs?: number;
  smtpUrl?: string;
  mailFrom?: string;
  /** Without it the admin routes are off. */
  adminToken?: string;
  /** On unless false. */
  rateLimits?: boolean;
  /** The addresses or ranges of proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  production?: boolean;
  /** The built claim desk, to serve at /desk. */
  deskDir?: string;
  /** An exported web app to serve beside the API. */
  webDir?: string;
  /** Where that app sends its crash reports. */
  sentryDsn?: string;
  /** Adds the stand-in's switches and mailbox. */
  standIn?: boolean;
  /** Receives each line of the log. Silent by default. */
  log?: (line: string) => void;
  /** Runs before any route is added. */
  beforeRoutes?: (app: FastifyInstance) => PromiseLike<unknown>;
}

export interface Settings extends ServerOptions {
  host: string;
  port: number;
}

/** An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const read = (name: string): string | undefined => env[name]?.trim() || undefined;
  const readUrl = (name: string, ...schemes: string[]): string | undefined => {
    const url = read(name);
    if (url === undefined || schemes.some((scheme) => url.startsWith(scheme))) return url;
    throw new Error(`${name} must begin with ${schemes.join(' or ')}`);
  };

  const port = Number(read('PORT') ?? 3000);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) throw new Error('PORT must be a number from 0 to 65535.');
  if (read('MAIL_FROM')?.includes('@') === false) throw new Error('MAIL_FROM must be an e-mail address.');
  return {
    host: read('HOST') ?? '127.0.0.1',
    port,
    databaseUrl: readUrl('DATABASE_URL', 'postgres://', 'postgresql://'),
    dataDir: read('DATA_DIR') ?? 'data',
    accountLog: read('ACCOUNT_LOG'),
    smtpUrl: readUrl('SMTP_URL', 'smtp://', 'smtps://'),
    mailFrom: read('MAIL_FROM'),
    adminToken: read('ADMIN_TOKEN'),
    rateLimits: read('RATE_LIMITS')?.toLowerCase() !== 'off',
    trustProxy: read('TRUST_PROXY'),
    production: read('NODE_ENV') === 'production',
    webDir: read('WEB_DIR'),
    sentryDsn: readUrl('EXPO_PUBLIC_SENTRY_DSN', 'https://', 'http://'),
  };
}
