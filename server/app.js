import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { secretFreeLogger } from './logging.js';
import { Refusal, sendRefusal } from './refusals.js';
import { signInRoute } from './routes/signIn.js';
import { studentRoutes } from './routes/students.js';
import { CONTENT_SECURITY_POLICY, isAppPage, serveWebBuild } from './routes/webBuild.js';
import { drainOnClose } from './shutdown.js';
import { createTokens } from './tokens.js';

export const DEFAULT_LIMITS = {
  tokenSeconds: 60 * 60,
  // Under the app's 15 s, so that the app hears why.
  connectorMs: 12_000,
  shutdownMs: 15_000,
  bodyBytes: 8 * 1024,
  failedSignIns: 10,
  failedSignInsOfKnownDevices: 100,
  failedSignInWindowMs: 15 * 60_000,
  readsPerMinute: 3000,
};

/**
 * The backend, ready to listen. `extend(app)` adds hooks and routes ahead of the API's own,
 * `about()` adds to `GET /about`, and the rate limits start afresh when `limitEpoch()` changes.
 */
export async function buildApp({
  connector,
  tokenKey,
  webRoot,
  logger = false,
  limits: overrides,
  limitEpoch = () => 0,
  extend,
  about,
}) {
  const limits = { ...DEFAULT_LIMITS, ...overrides };
  const app = Fastify({
    logger: secretFreeLogger(logger),
    bodyLimit: limits.bodyBytes,
    requestTimeout: 30_000,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: sendRefusal,
  });
  drainOnClose(app, limits.shutdownMs);
  app.decorateRequest('claims', null);
  app.setErrorHandler(sendRefusal);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  // Any origin may call: there are no cookies, so a page gets nothing without its own token.
  await app.register(cors, {
    exposedHeaders: ['ETag', 'Retry-After', 'Content-Length'],
    maxAge: 7200,
  });
  await app.register(compress, { globalDecompression: false });
  await app.register(rateLimit, { global: false });
  extend?.(app);

  const tokens = await createTokens(tokenKey, limits.tokenSeconds);
  const services = { connector, tokens, limits, limitEpoch };
  app.get('/health', async () => ({ status: 'ok' }));
  app.get('/about', async () => ({ platform: connector.platform, ...about?.() }));
  app.register(signInRoute, services);
  app.register(studentRoutes, services);
  if (webRoot) await serveWebBuild(app, webRoot);
  app.setNotFoundHandler((request, reply) =>
    webRoot && isAppPage(request)
      ? reply.sendFile('index.html')
      : sendRefusal(new Refusal('unknown_address'), request, reply),
  );
  return app;
}
