import { isAnswerTo } from '@/api/answers';
import type { FailureCode } from '@/api/client';
import type {
  Draft,
  EditTimes,
  EducationItem,
  Instant,
  MemberProfile,
  Profile,
  Quiz,
  Redemption,
  Reward,
  SightingDraft,
} from '@/rules';

import type { Sql } from './sql';

/** The last answer to each of the server's lists, named after its route, for use offline. */
export interface SavedLists {
  quizzes: Quiz[] | null;
  education: EducationItem[] | null;
  rewards: Reward[] | null;
  redemptions: Redemption[] | null;
}

/** A new picture as base64 or, with no `jpeg`, a removal. */
export interface PictureEdit {
  jpeg: string | null;
}

/** A redemption from its first try until she has seen its receipt. At most one per reward. */
export interface OpenRedemption {
  /** The idempotency key that all its tries share. */
  key: string;
  rewardId: string;
  title: string;
  sentAt: Instant;
  /** `dismissed` is unpaid, and she knows it. */
  outcome: 'unknown' | 'unpaid' | 'dismissed' | 'paid';
  redemptionId?: string;
}

/** A form that was open when her session ended: its route, and the fields that she had changed. */
export interface InterruptedForm {
  screen: string;
  params: Record<string, string>;
  changes: object;
}

/** What a member has one of. */
export interface Documents extends SavedLists {
  draft: Draft | null;
  sightingDraft: SightingDraft | null;
  /** As the server last gave it. */
  member: MemberProfile | null;
  /** Changes that the server has not taken yet. */
  profileEdits: Partial<Profile>;
  profileEditedAt: EditTimes;
  /** Those of `profileEdits` that the server has refused, with the value that it refused. */
  refusedEdits: Partial<Profile>;
  /** The server's picture as base64, with the `avatarUri` that it had. */
  picture: { avatarUri: string; jpeg: string } | null;
  /** Not taken by the server yet. */
  pictureEdit: PictureEdit | null;
  /** Why the latest change of picture did not get through. */
  pictureFailure: FailureCode | null;
  /** The learned cycle length that she last turned down. */
  declinedCycleLength: number | null;
  /** The quizzes that are no longer news on this phone. Null until the first download. */
  knownQuizIds: string[] | null;
  cursor: string | null;
  /** The server's mark of her data at the last pull. */
  changeMark: string;
  /** The server's data format at the last pull. */
  serverFormat: number | null;
  /** The oldest format, of app or server, under which `cursor` has moved. */
  pulledFormat: number;
  /** This database took the place of a damaged one, and she has not yet dismissed the notice. */
  rebuilt: 'whole' | 'unsentMissing' | null;
  /** This phone has had her whole history at least once. */
  restored: boolean;
  interruptedForm: InterruptedForm | null;
  openRedemptions: OpenRedemption[];
  /** The award keys of bonuses and refunds that came with a sync, until she has been told. */
  untoldAwards: string[];
  /** By quiz id, her answers so far in a first attempt. */
  quizAnswers: Record<string, number[]>;
  /** The quizzes that those answers belong to, so that she can finish one that is retired meanwhile. */
  begunQuizzes: Quiz[];
}

export const NO_DOCUMENTS: Documents = {
  quizzes: null,
  education: null,
  rewards: null,
  redemptions: null,
  draft: null,
  sightingDraft: null,
  member: null,
  profileEdits: {},
  profileEditedAt: {},
  refusedEdits: {},
  picture: null,
  pictureEdit: null,
  pictureFailure: null,
  declinedCycleLength: null,
  knownQuizIds: null,
  cursor: null,
  changeMark: '',
  serverFormat: null,
  pulledFormat: 1,
  rebuilt: null,
  restored: false,
  interruptedForm: null,
  openRedemptions: [],
  untoldAwards: [],
  quizAnswers: {},
  begunQuizzes: [],
};

const ANSWERED_BY = {
  quizzes: 'GET /quizzes',
  education: 'GET /education',
  rewards: 'GET /rewards',
  redemptions: 'GET /redemptions',
  member: 'GET /profile',
} satisfies Record<keyof SavedLists | 'member', string>;

/** Version 0.1 kept answers unchecked. One of the wrong shape counts as never downloaded. */
function withSoundAnswers(stored: Documents): Documents {
  const documents = { ...stored };
  for (const name of Object.keys(ANSWERED_BY) as (keyof typeof ANSWERED_BY)[]) {
    if (!isAnswerTo(ANSWERED_BY[name], stored[name])) documents[name] = null;
  }
  return documents.quizzes ? documents : { ...documents, knownQuizIds: null };
}

export async function readDocuments(sql: Sql): Promise<Documents> {
  const rows = await sql.getAllAsync<{ name: string; body: string }>('SELECT name, body FROM documents');
  const stored = Object.fromEntries(rows.map(({ name, body }) => [name, JSON.parse(body)]));
  return withSoundAnswers({ ...NO_DOCUMENTS, ...stored });
}

export async function writeDocuments(sql: Sql, documents: Partial<Documents>): Promise<void> {
  for (const [name, body] of Object.entries(documents)) {
    await sql.runAsync('INSERT OR REPLACE INTO documents (name, body) VALUES (?, ?)', [name, JSON.stringify(body)]);
  }
}
