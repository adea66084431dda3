import { DATA_FORMAT, ERROR_CODES, type ErrorAnswer, type ErrorCode, type Instant } from '@/rules';

import { isAnswerTo } from './answers';

const TIME_LIMIT_MS = 15_000;
const LONGEST_DELAY_MS = 60 * 60 * 1000;
const GATEWAY_STATUSES = [502, 503, 504];

export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'app_behind' | 'server_behind';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: FailureCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
  }
}

export const hasFailed = (error: unknown, ...codes: FailureCode[]): boolean =>
  error instanceof ApiError && codes.includes(error.code);

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Sent as JSON, unless it is a form. */
  body?: object;
  headers?: Record<string, string>;
  /** The answer is a JPEG, given as a Blob. */
  binary?: boolean;
  /** For a call that the server holds: how much longer it may take, and the way to give it up. */
  held?: { ms: number; signal: AbortSignal };
}

/** Calls a path under `/api`. Every failure is an ApiError, and so is an answer of the wrong shape. */
export type ApiClient = <Answer>(path: string, request?: ApiRequest) => Promise<Answer>;

interface ClientOptions {
  address: string;
  token?: string;
  onOutcome?: (failure: FailureCode | null) => void;
}

/** A request that has timed out on the phone can still reach the server, though not an hour late. */
export const mayStillArrive = (sentAt: Instant, now: Instant): boolean =>
  Date.parse(now) - Date.parse(sentAt) <= LONGEST_DELAY_MS;

async function readRefusal(response: Response): Promise<ApiError> {
  const { error } = (await response.json()) as Partial<ErrorAnswer>;
  const isOutage = GATEWAY_STATUSES.includes(response.status) && error !== 'mail_failed';
  const code = ERROR_CODES.find((known) => known === error) ?? 'server_error';
  return new ApiError(isOutage ? 'offline' : code, Number(response.headers.get('Retry-After')) || undefined);
}

async function readAnswer(call: string, response: Response, binary?: boolean): Promise<unknown> {
  if (!response.ok) throw await readRefusal(response);
  if (binary) {
    if (response.headers.get('Content-Type') !== 'image/jpeg') throw new ApiError('server_error');
    return response.blob();
  }

  return checkedAnswer(call, response.status === 204 ? undefined : await response.json());
}

/** The answer to a call such as `GET /quizzes`, if this app can read it. */
export function checkedAnswer(call: string, answer: { format?: unknown } | undefined): unknown {
  // Nothing of a newer format is read, since its new fields and values can change what the old ones mean.
  if (Number(answer?.format) > DATA_FORMAT) throw new ApiError('app_behind');
  if (!isAnswerTo(call, answer)) throw new ApiError('server_error');
  return answer;
}

export function createClient({ address, token, onOutcome }: ClientOptions): ApiClient {
  return async <Answer>(path: string, { method = 'GET', body, headers, binary, held }: ApiRequest = {}) => {
    const limit = new AbortController();
    const giveUp = (): void => limit.abort();
    const timer = setTimeout(giveUp, TIME_LIMIT_MS + (held?.ms ?? 0));
    held?.signal.addEventListener('abort', giveUp);
    const isForm = body instanceof FormData;
    try {
      const response = await fetch(`${address}/api${path}`, {
        method,
        body: isForm ? body : body && JSON.stringify(body),
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body && !isForm && { 'Content-Type': 'application/json' }),
          ...headers,
        },
        signal: limit.signal,
      });
      const answer = (await readAnswer(`${method} ${path}`, response, binary)) as Answer;
      onOutcome?.(null);
      return answer;
    } catch (error) {
      // An answer that is not our JSON comes from something in between, such as a Wi-Fi sign-in page.
      const failure = error instanceof ApiError ? error : new ApiError(limit.signal.aborted ? 'timeout' : 'offline');
      // A proxy may cut a held call short while the server is well.
      if (!held || failure.code !== 'offline') onOutcome?.(failure.code);
      throw failure;
    } finally {
      clearTimeout(timer);
      held?.signal.removeEventListener('abort', giveUp);
    }
  };
}
