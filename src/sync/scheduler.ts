/** When to sync: on request, again after a failure, and whenever the server says that something has changed. */
import { ApiError, hasFailed, type ApiClient } from '@/api/client';
import type { Replica } from '@/replica/replica';
import { CHANGES_HOLD_MS, listMark, type ChangesAnswer } from '@/rules';

import { syncPicture } from './avatar';
import { synchronize } from './synchronize';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;
/** Keeps a server that answers without waiting from being asked without rest. */
const REST_MS = 500;

export interface SyncStatus {
  /** Rounds that have failed in a row. */
  failures: number;
  lastError: unknown;
}

export const HEALTHY: SyncStatus = { failures: 0, lastError: null };

interface Listeners {
  onStatus?: (status: SyncStatus) => void;
  /** Neither the held request nor an ordinary one after it got any answer. */
  onSilence?: () => void;
}

function retryMs(failures: number, error: unknown): number {
  const asked = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
  return Math.min(Math.max(FIRST_RETRY_MS * 2 ** (failures - 1), asked), LONGEST_RETRY_MS);
}

export class Scheduler {
  private status = HEALTHY;
  private lastRound: Promise<unknown> = Promise.resolve();
  private waitingRound: Promise<void> | null = null;
  private isRunning = false;
  private watching: AbortController | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private watchTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly replica: Replica,
    private readonly api: ApiClient,
    private readonly listeners: Listeners = {},
  ) {}

  /** Resolves after a round that began after this call, so it covers all that was saved before it. */
  syncNow(): Promise<void> {
    const round = (this.waitingRound ??= this.lastRound.then(() => this.runRound()));
    this.lastRound = round.catch(() => undefined);
    return round;
  }

  /** Catches up, then stays in step until `pause`. */
  resume(): void {
    if (this.watching) return;
    const { signal } = (this.watching = new AbortController());
    // A round's own first answer can be what brought the app online, and must not start round after round.
    void (this.isRunning ? this.lastRound : this.trySync()).then(() => this.watch(signal, 0));
  }

  pause(): void {
    this.watching?.abort();
    this.watching = null;
    clearTimeout(this.retryTimer);
    clearTimeout(this.watchTimer);
  }

  private trySync(): Promise<void> {
    return this.syncNow().catch(() => undefined);
  }

  private async runRound(): Promise<void> {
    this.waitingRound = null;
    this.isRunning = true;
    clearTimeout(this.retryTimer);
    try {
      await synchronize(this.replica, this.api);
      this.status = HEALTHY;
    } catch (error) {
      this.status = { failures: this.status.failures + 1, lastError: error };
      if (this.watching && !hasFailed(error, 'app_behind', 'server_behind', 'quota_exceeded')) {
        this.retryTimer = setTimeout(() => void this.trySync(), retryMs(this.status.failures, error));
      }
      throw error;
    } finally {
      this.isRunning = false;
      this.listeners.onStatus?.(this.status);
    }
  }

  private async followNextChange(signal: AbortSignal): Promise<void> {
    const { replica, api } = this;
    const seen = replica.snapshot().documents;
    const query = `mark=${encodeURIComponent(seen.changeMark)}&quizzes=${seen.quizzes ? listMark(seen.quizzes) : ''}`;
    const { format, mark, newQuiz, quizzes } = await api<ChangesAnswer>(`/changes?${query}&by=${replica.instanceId}`, {
      held: { ms: CHANGES_HOLD_MS, signal },
    });

    const published = newQuiz ? [newQuiz, ...(seen.quizzes ?? [])] : quizzes;
    if (published) await replica.apply(() => ({ documents: { quizzes: published } }));
    const { changeMark, serverFormat } = replica.snapshot().documents;
    if (mark !== changeMark || format !== serverFormat) await this.syncNow();
    // This makes a call only if an earlier transfer failed.
    void syncPicture(replica, api);
  }

  private async watch(signal: AbortSignal, failures: number): Promise<void> {
    const again = (ms: number, failed: number): void => {
      if (!signal.aborted) this.watchTimer = setTimeout(() => void this.watch(signal, failed), ms);
    };
    try {
      if (!signal.aborted) await this.followNextChange(signal);
      again(REST_MS, 0);
    } catch (error) {
      if (signal.aborted) return;
      // A held request can break on a sound connection, so an ordinary round decides what she is told.
      if (error !== this.status.lastError) {
        await this.trySync();
        if (hasFailed(error, 'timeout', 'offline') && hasFailed(this.status.lastError, 'timeout'))
          this.listeners.onSilence?.();
      }
      again(retryMs(failures + 1, error), failures + 1);
    }
  }
}
