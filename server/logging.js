// An allow-list: addresses, headers, bodies and error messages can all quote a secret.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error) => ({
    type: error?.name,
    // A failed fetch tells why in its cause.
    code: error?.code ?? error?.cause?.code,
    frames: error?.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
  }),
};

/** Fastify's `logger` option, from `true`, `false` or Pino's options. */
export const secretFreeLogger = (logger) => logger && { ...logger, serializers };
