import type { Generated, Kysely } from 'kysely';

import type { Instant, RecordKind, Redemption } from '../../src/rules';

/** Instants are ISO text and documents are JSON text, so both engines take the same statements. */
export interface Tables {
  migrations: { format: number };
  /** Only verified addresses. Until then there is only a challenge. */
  members: {
    id: string;
    email: string;
    password_hash: string;
    password_changed_at: Instant | null;
    username: string;
    username_key: string;
    profile: string;
    created_at: Instant;
    /** The last `seq` in her journal. */
    seq: number;
    /** The tally of her checks and streak bonuses. */
    streak: string;
    /** New with each change that her phones should hear of. */
    change_mark: Generated<string>;
    /** What her journal counts against her quota. */
    stored_bytes: Generated<number>;
  };
  /** Accounts that are gone, by a digest of the id. One that she deleted has no `joined_at`; one that a restore lost has. */
  former_members: { id_hash: string; joined_at: Instant | null };
  /** Committed, and on their way to the account log. */
  unlogged_events: { member_id: string; event: 'joined' | 'password' | 'deleted'; at: Instant };
  sessions: { token_hash: string; member_id: string; expires_at: Instant };
  /** One attempt to prove an address, with its own code and, for a sign-up, its own password. */
  challenges: {
    id: string;
    purpose: 'signup' | 'reset';
    email: string;
    password_hash: string | null;
    /** Null when no code was sent, so that none can match. */
    code_hash: string | null;
    tries: number;
    sent_at: Instant;
  };
  challenge_tokens: { token_hash: string; challenge_id: string };
  throttles: { address_hash: string; action: string; count: number; ends_at: Instant };
  avatars: { member_id: string; version: string; jpeg: Buffer };
  /** A member's records and ledger, in the order that they arrived. */
  journal: {
    member_id: string;
    seq: number;
    /** Random for each write, so that a cursor can tell this row from one written after a restored backup. */
    stamp: number;
    kind: RecordKind | 'quizzesTaken';
    key: string;
    /** The record as it is pulled. Null for a mere marker and for a day log that a later row replaced. */
    body: string | null;
    amount: number | null;
    /** For a day log: the revisions already applied to its date. */
    revisions: string | null;
  };
  content: {
    id: string;
    kind: 'quizzes' | 'videos' | 'education';
    body: string;
    published_at: Instant;
    retired_at: Instant | null;
  };
  rewards: {
    id: string;
    title: string;
    description: string;
    cost: number;
    stock: number;
    limit_per_month: number | null;
    how_to_collect: string;
    retired_at: Instant | null;
  };
  redemptions: {
    id: string;
    member_id: string;
    idempotency_key: string;
    reward_id: string;
    title: string;
    cost: number;
    how_to_collect: string;
    claim_code: string;
    status: Redemption['status'];
    created_at: Instant;
    /** Hers when she redeemed. Null in rows of format 1. */
    time_zone: string | null;
    closed_at: Instant | null;
  };
}

/** The database or a transaction on it. Inside a transaction use only that: SQLite has one connection. */
export type Database = Kysely<Tables>;
