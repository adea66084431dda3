import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';

import { accountLogOf, appendEvents } from './account/log';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { requireAdmin, requireMember } from './auth/guards';
import { sweepHourly } from './auth/sweep';
import { avatarRoutes } from './avatar/routes';
import { replayIfBehind } from './backup/replay';
import { contentAdminRoutes, contentRoutes } from './content/routes';
import { addStarterArticles, retireSamples, seedContent } from './content/seed';
import type { Context } from './context';
import { openDatabase } from './db/open';
import { healthRoute } from './health';
import { answerErrors, answerNotFound } from './http/errors';
import { BODY_BYTES, limitRates, readJsonBodies } from './http/limits';
import { JSON_SCHEMA_OPTIONS, validateWithYup, type Api } from './http/validation';
import { createMailer } from './mail/mailer';
import { pointsRoutes } from './points/routes';
import { profileRoutes } from './profile/routes';
import { rewardAdminRoutes } from './rewards/adminRoutes';
import { rewardRoutes } from './rewards/routes';
import type { ServerOptions } from './settings';
import { createSwitches, switchRoutes } from './switches/routes';
import { changesRoute } from './sync/changes';
import { syncRoutes } from './sync/routes';
import { serveDesk } from './web/desk';

const MEMBER_FEATURES = [
  profileRoutes,
  avatarRoutes,
  syncRoutes,
  pointsRoutes,
  rewardRoutes,
  contentRoutes,
  accountRoutes,
];

function addRoutes(api: Api, context: Context, adminToken: string | undefined): void {
  authRoutes(api, context);
  changesRoute(api, context);

  api.register(async (members: Api) => {
    requireMember(members, context);
    for (const addFeature of MEMBER_FEATURES) addFeature(members, context);
  });

  if (!adminToken) return;
  api.register(
    async (admin: Api) => {
      requireAdmin(admin, adminToken);
      contentAdminRoutes(admin, context);
      rewardAdminRoutes(admin, context);
    },
    { prefix: '/admin' },
  );
}

/**
 * A server that is ready to `listen` or `inject`. With no options it lives in memory and prints nothing. A database's
 * driver, the SMTP client and the web app's plugins are loaded only when the options call for them.
 */
export async function buildServer(options: ServerOptions = {}): Promise<FastifyInstance> {
  const { production = false, log = () => {} } = options;
  if (production && !options.smtpUrl) throw new Error('SMTP_URL is required when NODE_ENV is production.');
  if (production && !options.mailFrom) throw new Error('MAIL_FROM is required when NODE_ENV is production.');
  const accountLog = accountLogOf(options);
  await appendEvents(accountLog, []).catch(({ code }) => {
    throw new Error(`${accountLog} cannot be written (${code}). Set ACCOUNT_LOG to a file that can.`);
  });

  const switches = options.standIn ? createSwitches() : null;
  const db = await openDatabase(options, (trx) => seedContent(trx, !production));
  await addStarterArticles(db);
  if (production) await retireSamples(db);
  const context: Context = {
    db,
    mailer: await createMailer(options, (mail) => switches?.mailbox.push(mail)),
    now: () => new Date(Date.now() + (switches?.clockShiftMs ?? 0)),
    stockZero: () => switches?.stockZero ?? false,
    outage: () => switches?.fail ?? false,
    rateLimits: options.rateLimits ?? true,
    accountLog,
    log,
  };
  await replayIfBehind(context);

  const app = Fastify({
    bodyLimit: BODY_BYTES.usual,
    requestTimeout: 120_000,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: answerErrors(log),
    ajv: JSON_SCHEMA_OPTIONS,
  });
  app.addHook('onClose', () => db.destroy());
  app.setErrorHandler(answerErrors(log));
  readJsonBodies(app);
  validateWithYup(app);
  await options.beforeRoutes?.(app);
  await sweepHourly(app, context);

  // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: 'retry-after',
    maxAge: 7200,
  });
  await app.register(
    async (api: Api) => {
      api.addHook('onRequest', (_request, reply, done) => {
        reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
        done();
      });
      if (switches) switchRoutes(api, switches);
      if (context.rateLimits) await limitRates(api);
      api.setNotFoundHandler(answerNotFound);
      healthRoute(api, context, options);
      addRoutes(api, context, options.adminToken);
    },
    { prefix: '/api' },
  );

  if (options.deskDir) await app.register(serveDesk, { root: options.deskDir });
  if (options.webDir)
    await app.register((await import('./web/serve')).serveWebApp, {
      root: options.webDir,
      sentryDsn: options.sentryDsn,
    });
  else app.setNotFoundHandler(answerNotFound);
  await app.ready();
  return app;
}
