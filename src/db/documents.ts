import type { Draft, EducationItem, MemberProfile, Profile, Quiz, Redemption, Reward } from '@/rules';

import type { Sql } from './sql';

/** The last answer to each of the server's lists, named after its route, for use offline. */
export interface SavedLists {
  quizzes: Quiz[] | null;
  education: EducationItem[] | null;
  rewards: Reward[] | null;
  redemptions: Redemption[] | null;
}

/** What a member has one of. */
export interface Documents extends SavedLists {
  draft: Draft | null;
  /** As the server last gave it. */
  member: MemberProfile | null;
  /** Changes that the server has not taken yet. */
  profileEdits: Partial<Profile>;
  /** The server's picture as base64, with the `avatarUri` that it had. */
  picture: { avatarUri: string; jpeg: string } | null;
  /** A new picture that the server has not taken yet or, with no `jpeg`, a removal. */
  pictureEdit: { jpeg: string | null } | null;
  /** The learned cycle length that she last turned down. */
  declinedCycleLength: number | null;
  cursor: string | null;
  /** This phone has had her whole history at least once. */
  restored: boolean;
}

export const NO_DOCUMENTS: Documents = {
  quizzes: null,
  education: null,
  rewards: null,
  redemptions: null,
  draft: null,
  member: null,
  profileEdits: {},
  picture: null,
  pictureEdit: null,
  declinedCycleLength: null,
  cursor: null,
  restored: false,
};

export async function readDocuments(sql: Sql): Promise<Documents> {
  const rows = await sql.getAllAsync<{ name: string; body: string }>('SELECT name, body FROM documents');
  return { ...NO_DOCUMENTS, ...Object.fromEntries(rows.map(({ name, body }) => [name, JSON.parse(body)])) };
}

export async function writeDocuments(sql: Sql, documents: Partial<Documents>): Promise<void> {
  for (const [name, body] of Object.entries(documents)) {
    await sql.runAsync('INSERT OR REPLACE INTO documents (name, body) VALUES (?, ?)', [name, JSON.stringify(body)]);
  }
}
