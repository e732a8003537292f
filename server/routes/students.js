import { Readable } from 'node:stream';
import etag from '@fastify/etag';
import { SECTION_NAMES } from '../../contract/records.js';
import { sessionSchema } from '../../contract/signIn.js';
import { askRegister } from '../askRegister.js';
import { Refusal } from '../refusals.js';
import { bearerToken } from '../tokens.js';

const yearSchema = sessionSchema.shape.students.element.shape.year;

const studentOf = ({ claims, params }) => claims.students.find(({ id }) => id === params.studentId);

/** Otherwise a new year's records would land in the app's copy of the old year. */
function requireSameYear(request, year) {
  if (yearSchema.parse(year) !== studentOf(request).year) throw new Refusal('year_changed');
}

export async function studentRoutes(app, { connector, tokens, limits, limitEpoch }) {
  await app.register(etag, { weak: true });

  const countRead = app.createRateLimit({
    max: limits.readsPerMinute,
    timeWindow: 60_000,
    keyGenerator: ({ claims }) => `${limitEpoch()}/${claims.jti}`,
  });

  app.addHook('onRequest', async (request) => {
    request.claims = await tokens.read(bearerToken(request));
    const { isExceeded, ttlInSeconds } = await countRead(request);
    if (isExceeded) throw new Refusal('too_many_requests', { retryAfter: ttlInSeconds });
    if (!studentOf(request)) throw new Refusal('not_your_student');
  });

  const ask = (method, { claims, params }) =>
    askRegister(limits.connectorMs, (signal) =>
      connector[method]({ session: claims.session, ...params, signal }),
    );

  app.get('/students/:studentId/:section', async (request) => {
    if (!SECTION_NAMES.includes(request.params.section)) throw new Refusal('unknown_address');
    const { year, records } = await ask('readSection', request);
    if (!Array.isArray(records)) throw new Refusal('register_failed');
    requireSameYear(request, year);
    return records;
  });

  app.route({
    method: ['GET', 'HEAD'],
    url: '/students/:studentId/documents/:documentId',
    // The app needs the true length, for its size limit and to notice a cut-off download.
    compress: false,
    async handler(request, reply) {
      const { year, file } = await ask('openDocument', request);
      const isStream = file?.body instanceof Readable;
      // A refusal, a HEAD or a 304 leaves the register's stream unread.
      if (isStream) reply.raw.once('close', () => file.body.destroy());
      requireSameYear(request, year);
      if (!file) throw new Refusal('not_found');

      reply.type(file.contentType).header('content-disposition', 'attachment');
      if (file.size != null) reply.header('content-length', file.size);
      if (file.version != null) reply.header('etag', `"${encodeURIComponent(file.version)}"`);
      return reply.send(isStream && request.method === 'HEAD' ? undefined : file.body);
    },
  });
}
