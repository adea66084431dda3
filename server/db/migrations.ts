import { sql } from 'kysely';

import { isPostgres } from './engine';
import type { Database } from './tables';
import { upgradeRecords } from './upgradeRecords';

const MEMBER = 'member_id text not null references members (id) on delete cascade';

/** Format n is what the first n migrations make. A released migration never changes. */
const MIGRATIONS: ((binary: string) => string[])[] = [
  (binary) => [
    `create table members (
      id text primary key, email text not null unique, password_hash text not null,
      username text not null, username_key text not null unique, profile text not null,
      created_at text not null, seq integer not null, streak text not null)`,
    `create table sessions (token_hash text primary key, ${MEMBER}, expires_at text not null)`,
    'create index sessions_member on sessions (member_id)',
    `create table challenges (
      id text primary key, purpose text not null, email text not null, password_hash text,
      code_hash text, tries integer not null, sent_at text not null)`,
    'create index challenges_email on challenges (email)',
    `create table challenge_tokens (
      token_hash text primary key, challenge_id text not null references challenges (id) on delete cascade)`,
    'create index challenge_tokens_challenge on challenge_tokens (challenge_id)',
    `create table throttles (
      address_hash text not null, action text not null, count integer not null, ends_at text not null,
      primary key (address_hash, action))`,
    `create table avatars (${MEMBER} primary key, version text not null, jpeg ${binary} not null)`,
    `create table journal (
      ${MEMBER}, seq integer not null, stamp integer not null, kind text not null, key text not null,
      body text, amount integer, revisions text,
      primary key (member_id, seq), unique (member_id, kind, key))`,
    `create table content (
      id text primary key, kind text not null, body text not null, published_at text not null, retired_at text)`,
    `create table rewards (
      id text primary key, title text not null, description text not null, cost integer not null,
      stock integer not null check (stock >= 0), limit_per_month integer, how_to_collect text not null,
      retired_at text)`,
    `create table redemptions (
      id text primary key, ${MEMBER}, idempotency_key text not null,
      reward_id text not null references rewards (id), title text not null, cost integer not null,
      how_to_collect text not null, claim_code text not null unique, status text not null,
      created_at text not null, unique (member_id, idempotency_key))`,
  ],
  () => [
    'alter table redemptions add column time_zone text',
    'alter table redemptions add column closed_at text',
    'create index redemptions_status on redemptions (status, created_at, id)',
    'alter table members add column password_changed_at text',
    `alter table members add column change_mark text not null default ''`,
    'alter table members add column stored_bytes bigint not null default 0',
    `update members set stored_bytes = (
      select coalesce(sum(200 + coalesce(octet_length(body), 0) + coalesce(octet_length(revisions), 0)), 0)
      from journal where member_id = members.id)`,
    'create table former_members (id_hash text primary key, joined_at text)',
    'create table unlogged_events (member_id text not null, event text not null, at text not null)',
  ],
];

/** Any number that no other program on the same PostgreSQL database locks. */
const MIGRATION_LOCK = 742_001;

/** Rejects if it is newer than this program. */
export async function formatOf(db: Database): Promise<number> {
  const applied = await db.selectFrom('migrations').select('format').execute();
  const format = Math.max(0, ...applied.map((row) => row.format));
  if (format <= MIGRATIONS.length) return format;
  throw new Error(
    `The database has format ${format}, newer than this program's ${MIGRATIONS.length}. Update the program.`,
  );
}

/** Brings the database to a format in one transaction. `seed` runs only for a new database. */
export async function migrate(
  db: Database,
  seed?: (trx: Database) => Promise<void>,
  to = MIGRATIONS.length,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
    await sql`create table if not exists migrations (format integer primary key)`.execute(trx);
    const format = await formatOf(trx);
    for (const [index, migration] of [...MIGRATIONS.entries()].slice(format, to)) {
      for (const statement of migration(isPostgres(trx) ? 'bytea' : 'blob')) await sql.raw(statement).execute(trx);
      await trx
        .insertInto('migrations')
        .values({ format: index + 1 })
        .execute();
    }
    if (format === 1 && to > 1) await upgradeRecords(trx);
    if (format === 0) await seed?.(trx);
  });
}
