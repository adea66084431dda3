import { subDays } from 'date-fns/subDays';
import type { FastifyInstance } from 'fastify';

import { logEvents } from '../account/log';
import type { Context } from '../context';
import { describeFault } from '../http/errors';

/** How long an address that was never verified is kept after its last mail. */
const CHALLENGE_DAYS = 30;
const HOUR_MS = 3_600_000;

async function sweep(context: Context): Promise<void> {
  const { db, now } = context;
  await logEvents(context);
  await db.deleteFrom('sessions').where('expires_at', '<', now().toISOString()).execute();
  await db.deleteFrom('throttles').where('ends_at', '<', now().toISOString()).execute();
  await db.deleteFrom('challenges').where('sent_at', '<', subDays(now(), CHALLENGE_DAYS).toISOString()).execute();
}

/** Logs events that a crash left waiting and removes what has run out, now and every hour. */
export async function sweepHourly(app: FastifyInstance, context: Context): Promise<void> {
  await sweep(context);
  const timer = setInterval(() => {
    sweep(context).catch((error) => context.log(`The hourly sweep failed: ${describeFault(error)}`));
  }, HOUR_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
