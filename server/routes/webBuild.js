import { basename, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';

const NEVER_A_PAGE = /^\/(auth|students|health|about|stand-in|_expo|assets)([/?]|$)/;
const HASHED_NAME = /[.-][0-9a-f]{8,}(@\dx)?\.\w+$/;

export const CONTENT_SECURITY_POLICY = {
  directives: {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", 'data:'],
    imgSrc: ["'self'", 'blob:', 'data:'],
    // A register may keep its documents on any host.
    connectSrc: ['*', 'blob:', 'data:'],
    // A PDF opened as a blob: URL inherits this policy.
    objectSrc: ['blob:'],
    frameSrc: ['blob:'],
    // The stand-in is reached over plain http.
    upgradeInsecureRequests: null,
  },
};

/** Whether an address with no file behind it is one of the single-page app's own. */
export const isAppPage = ({ method, url }) =>
  ['GET', 'HEAD'].includes(method) && !NEVER_A_PAGE.test(url);

export const serveWebBuild = (app, webRoot) =>
  app.register(fastifyStatic, {
    root: resolve(webRoot),
    dotfiles: 'ignore',
    acceptRanges: false,
    cacheControl: false,
    setHeaders(reply, path) {
      const isHashed = HASHED_NAME.test(basename(path));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
