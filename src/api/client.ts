import type { ErrorAnswer, ErrorCode, Instant } from '@/rules';

const TIME_LIMIT_MS = 15_000;
const LONGEST_DELAY_MS = 60 * 60 * 1000;
const GATEWAY_STATUSES = [502, 503, 504];

export type FailureCode = ErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: FailureCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
  }
}

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Sent as JSON, unless it is a form. */
  body?: object;
  headers?: Record<string, string>;
  /** Gives the answer as a Blob, not as parsed JSON. */
  binary?: boolean;
}

/** Calls a path under `/api`. Every failure is an ApiError. */
export type ApiClient = <Answer>(path: string, request?: ApiRequest) => Promise<Answer>;

interface ClientOptions {
  address: string;
  token?: string;
  onOutcome?: (failure: FailureCode | null) => void;
}

/** A request that has timed out on the phone can still reach the server, though not an hour late. */
export const mayStillArrive = (sentAt: Instant, now: Instant): boolean =>
  Date.parse(now) - Date.parse(sentAt) <= LONGEST_DELAY_MS;

async function readAnswer(response: Response, binary?: boolean): Promise<unknown> {
  if (response.status === 204) return undefined;
  if (response.ok) return binary ? response.blob() : response.json();

  const { error } = (await response.json()) as Partial<ErrorAnswer>;
  const isOutage = GATEWAY_STATUSES.includes(response.status) && error !== 'mail_failed';
  throw new ApiError(
    isOutage ? 'offline' : (error ?? 'server_error'),
    Number(response.headers.get('Retry-After')) || undefined,
  );
}

export function createClient({ address, token, onOutcome }: ClientOptions): ApiClient {
  return async <Answer>(path: string, { method = 'GET', body, headers, binary }: ApiRequest = {}) => {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), TIME_LIMIT_MS);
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
      const answer = (await readAnswer(response, binary)) as Answer;
      onOutcome?.(null);
      return answer;
    } catch (error) {
      // An answer that is not our JSON comes from something in between, such as a Wi-Fi sign-in page.
      const failure = error instanceof ApiError ? error : new ApiError(limit.signal.aborted ? 'timeout' : 'offline');
      onOutcome?.(failure.code);
      throw failure;
    } finally {
      clearTimeout(timer);
    }
  };
}
