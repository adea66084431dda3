/** The API's bodies and answers, other than the synced records in `types.ts`. */
import { UNPAID_REASONS, type PointEntry } from './points/types';
import type { Instant, Profile, RecordLists } from './types';

/** Goes up with each release that adds a record kind, a field or a value that an earlier app or server would misread. */
export const DATA_FORMAT = 2;

export const ERROR_CODES = [
  'invalid_input',
  'too_large',
  'quota_exceeded',
  'rate_limited',
  'not_found',
  'unauthorized',
  'wrong_credentials',
  'wrong_password',
  'wrong_code',
  'code_expired',
  'too_many_tries',
  'resend_too_soon',
  'mail_failed',
  'name_taken',
  'not_an_image',
  'unsupported_image',
  'too_many_pixels',
  'low_balance',
  'out_of_stock',
  'monthly_limit',
  'cost_changed',
  'conflict',
  'server_error',
  'unhealthy',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

export interface ErrorAnswer {
  error: ErrorCode;
  message: string;
}

export interface AuthAnswer {
  token: string;
  verified: boolean;
  /** Present once verified; the phone names her database after it. */
  userId?: string;
}

/** When each field was last edited. Of two edits the later stands, whichever arrives first. */
export type EditTimes = Partial<Record<keyof Profile, Instant>>;

export const NEVER_EDITED: Instant = '1970-01-01T00:00:00.000Z';

/** The time of an edit made at `now` that replaces those made at `seen`, even if the clock is behind them. */
export function editTime(now: Instant, ...seen: (Instant | undefined)[]): Instant {
  return new Date(Math.max(Date.parse(now), ...seen.map((time = NEVER_EDITED) => Date.parse(time) + 1))).toISOString();
}

export interface MemberProfile extends Profile {
  editedAt?: EditTimes;
  userId: string;
  email: string;
  createdAt: Instant;
  complete: boolean;
  username: string;
  /** A path on this server that changes with each new picture. */
  avatarUri: string | null;
}

export interface UsernameAvailability {
  available: boolean;
  /** Free names like it, when it is taken. */
  suggestions: string[];
}

export const REJECTION_CODES = [
  'invalid_record',
  'unknown_quiz',
  'not_earned',
  'streak_superseded',
  'server_only',
  ...UNPAID_REASONS,
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export type PushBody = Partial<RecordLists>;

export interface PushAnswer {
  accepted: string[];
  rejected: { id: string; error: RejectionCode; message?: string }[];
}

export interface PullAnswer extends RecordLists {
  cursor: string;
  more: boolean;
  format: number;
  /** Changes whenever anything of hers does. */
  mark: string;
  profile: MemberProfile;
  redemptionsMark: string;
}

/** Under the 60 seconds after which iOS and most proxies give up on a silent request. */
export const CHANGES_HOLD_MS = 50_000;

export interface ChangesAnswer extends Pick<PullAnswer, 'format' | 'mark'> {
  /** When the app lacks only the newest. */
  newQuiz?: Quiz;
  /** When the app's list differs in any other way. */
  quizzes?: Quiz[];
}

/** A short text that tells whether two lists hold the same items in the same states, in any order: a sum of FNV-1a hashes. */
export function listMark(items: readonly { id: string; status?: string }[]): string {
  let sum = 0;
  for (const { id, status = '' } of items) {
    let hash = 0x811c9dc5;
    for (const char of id + status) hash = Math.imul(hash ^ char.charCodeAt(0), 0x01000193);
    sum = (sum + hash) >>> 0;
  }
  return sum.toString(36);
}

export interface PointsAnswer {
  balance: number;
  entries: PointEntry[];
}

export interface QuizQuestion {
  text: string;
  options: string[];
  correctIndex: number;
  explanation?: string;
}

export interface Quiz {
  id: string;
  title: string;
  publishedAt: Instant;
  questions: QuizQuestion[];
}

export interface Video {
  id: string;
  side: 'right' | 'left';
  title: string;
  url: string;
  /** Its captions, in order. */
  chapters: { startSeconds: number; title: string; caption: string }[];
}

/** What in her profile or logs makes an article worth suggesting. */
export const EDUCATION_TOPICS = [
  'everyone',
  'periods',
  'pregnancy',
  'breastfeeding',
  'contraception',
  'menopause',
  'surgery',
  'family_history',
  'prior_condition',
  'screening_age',
  'breast_pain',
  'lump',
  'discharge',
  'skin_change',
  'heavy_flow',
  'missed_periods',
  'breast_clinic',
  'waiting_for_result',
] as const;
export type EducationTopic = (typeof EDUCATION_TOPICS)[number];

export interface EducationItem {
  id: string;
  code: string;
  title: string;
  url: string;
  summary: string;
  topics: EducationTopic[];
  fetchedAt: Instant;
}

export interface Reward {
  id: string;
  title: string;
  description: string;
  cost: number;
  stock: number;
  limitPerMonth: number | null;
  howToCollect: string;
  /** Hers in her calendar month, cancelled ones aside. */
  redeemedThisMonth: number;
}

export const REDEMPTION_STATUSES = ['requested', 'fulfilled', 'cancelled'] as const;

export interface Redemption {
  id: string;
  rewardId: string;
  title: string;
  cost: number;
  howToCollect: string;
  claimCode: string;
  status: (typeof REDEMPTION_STATUSES)[number];
  createdAt: Instant;
  /** When it was handed over or cancelled. */
  closedAt?: Instant;
}

/** A redemption as the back office sees it. */
export interface Claim extends Redemption {
  username: string;
}
