import { statfs } from 'node:fs/promises';
import { dirname } from 'node:path';

import { object, string } from 'yup';

import type { Context } from './context';
import { isOutOfSpace } from './db/engine';
import { describeFault, Refusal } from './http/errors';
import type { Api } from './http/validation';
import type { ServerOptions } from './settings';

/** Room for a few of the largest syncs. */
const LEAST_FREE_BYTES = 16 * 1024 * 1024;
/** A small write can fit where a member's did not, so her failure counts for this long. */
const FAILURE_COUNTS_MS = 30_000;
/** Anyone may call, and must not keep the disk busy. */
const WRITE_EVERY_MS = 1000;

export function healthRoute(
  api: Api,
  { db, now, log, accountLog }: Context,
  { databaseUrl, dataDir }: ServerOptions,
): void {
  const folders = [!databaseUrl && dataDir, accountLog && dirname(accountLog)].flatMap((folder) => folder || []);
  const isWithin = (ms: number, moment: number): boolean => Math.abs(now().getTime() - moment) < ms;
  let fullAt = 0;
  let wroteAt = 0;
  api.addHook('onError', async (_request, _reply, error) => {
    if (isOutOfSpace(error)) fullAt = now().getTime();
  });

  async function hasRoom(): Promise<boolean> {
    const disks = await Promise.all(folders.map((folder) => statfs(folder)));
    if (isWithin(FAILURE_COUNTS_MS, fullAt) || disks.some((disk) => disk.bavail * disk.bsize < LEAST_FREE_BYTES))
      return false;
    if (isWithin(WRITE_EVERY_MS, wroteAt)) await db.selectFrom('migrations').select('format').execute();
    else {
      await db.updateTable('migrations').set({ format: 1 }).where('format', '=', 1).execute();
      wroteAt = now().getTime();
    }
    return true;
  }

  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server can store records',
        answer: object({ status: string().required() }),
        security: [],
      },
    },
    async () => {
      const ready = await hasRoom().catch((error) => {
        log(`The health check failed: ${describeFault(error)}`);
        throw new Refusal('unhealthy', 'The database cannot be written.');
      });
      if (!ready) throw new Refusal('unhealthy', 'The disk is full.');
      return { status: 'ok' };
    },
  );
}
