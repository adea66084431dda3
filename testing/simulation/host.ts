import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';

import { buildServer } from '../../server/app';
import { backUp } from '../../server/backup/backUp';
import { restore } from '../../server/backup/restore';
import { clientOf, type Call } from '../../server/testing/client';

type Backup = 'beforeAnyMember' | 'latest';

/** The real server on a SQLite file, with its operator's commands. */
export class Host {
  app!: FastifyInstance;
  private readonly options = { dataDir: mkdtempSync(join(tmpdir(), 'host-')), standIn: true, rateLimits: false };
  private now: string | null = null;

  async start(): Promise<void> {
    this.app = await buildServer(this.options);
    await this.setNow(this.now);
  }

  async setNow(now: string | null): Promise<void> {
    await clientOf(this.app)('PUT /stand-in', { now: (this.now = now) });
  }

  /** Goes on reaching the server after a restore has replaced it. */
  client(token?: string): Call {
    return (...call) => clientOf(this.app, token)(...call);
  }

  async backUp(name: Backup): Promise<void> {
    const file = join(this.options.dataDir, name);
    rmSync(file, { force: true });
    await backUp(this.options, file);
  }

  async restore(name: Backup): Promise<void> {
    await this.app.close();
    await restore(this.options, join(this.options.dataDir, name));
    await this.start();
  }

  async remove(): Promise<void> {
    await this.app.close();
    rmSync(this.options.dataDir, { recursive: true });
  }
}
