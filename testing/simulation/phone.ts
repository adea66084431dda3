import { randomUUID } from 'node:crypto';

import { ApiError, type ApiClient } from '../../src/api/client';
import type { Sql } from '../../src/db/sql';
import { openReplica, type Replica, type Stamps } from '../../src/replica/replica';
import type { Snapshot } from '../../src/replica/snapshot';
import { moveRecords } from '../../src/sync/move';
import { synchronize } from '../../src/sync/synchronize';
import { openTestDatabase } from '../sqlite';
import type { Network } from './network';

class DiskError extends Error {}

/** The app's own replica and sync code on a real SQLite database, which outlives restarts. */
export class Phone {
  online = true;
  /** The next commit fails, as on a full disk or a power cut. */
  diskFails = false;
  replica!: Replica;
  api!: ApiClient;
  /** Failures that no fault of the schedule explains. */
  readonly crashes: unknown[] = [];
  /** What it holds of an account that the server has lost, until all of that has moved. */
  stranded: Snapshot | null = null;

  private disk = openTestDatabase();
  private running = new Set<string>();

  constructor(
    private readonly network: Network,
    private readonly now: () => string,
  ) {}

  /** What was under way in the app is cut off from both disk and network. */
  async start(): Promise<void> {
    const running = (this.running = new Set());
    const alive = () => this.running === running;
    const { disk } = this;
    const sql: Sql = {
      ...disk,
      execAsync: async (source) => {
        const fails = source === 'COMMIT' && this.diskFails;
        if (fails) this.diskFails = false;
        if (fails || !alive()) throw new DiskError();
        await disk.execAsync(source);
      },
    };
    const stamps: Stamps = { now: this.now, today: () => this.now().slice(0, 10), newId: randomUUID };
    this.api = this.network.client(() => this.online && alive());
    this.replica = await openReplica(sql, stamps);
  }

  /** Starts a job, unless one of that name is under way. */
  run(name: string, job: (replica: Replica, api: ApiClient) => Promise<unknown>): void {
    const { running } = this;
    if (running.has(name)) return;
    running.add(name);
    job(this.replica, this.api)
      .catch((error) => error instanceof ApiError || error instanceof DiskError || this.crashes.push(error))
      .finally(() => running.delete(name));
  }

  /** She signs in to a new account, which has a database of its own. */
  async strand(): Promise<void> {
    await this.start();
    this.stranded = this.replica.snapshot();
    this.disk = openTestDatabase();
    this.diskFails = false;
    await this.start();
  }

  sync(): void {
    this.run('sync', async (replica, api) => {
      await synchronize(replica, api);
      if (!this.stranded) return;
      await moveRecords(this.stranded, replica, api);
      this.stranded = null;
      await synchronize(replica, api);
    });
  }

  close(): Promise<void> {
    return this.disk.closeAsync();
  }
}
