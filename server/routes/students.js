import { finished, Readable } from 'node:stream';
import etag from '@fastify/etag';
import { SECTION_NAMES } from '../../contract/sections.js';
import { sessionSchema } from '../../contract/signIn.js';
import { askRegister } from '../askRegister.js';
import { startFile } from '../files.js';
import { checkRecords, prepareRecords } from '../records.js';
import { Refusal } from '../refusals.js';
import { bearerToken } from '../tokens.js';

const yearSchema = sessionSchema.shape.students.element.shape.year;

const studentOf = ({ claims, params }) => claims.students.find(({ id }) => id === params.studentId);

/** Otherwise a new year's records would land in the app's copy of the old year. */
function requireSameYear(request, year) {
  if (yearSchema.parse(year) !== studentOf(request).year) throw new Refusal('year_changed');
}

function logFaults(log, section, records) {
  const { leftOut, dropped } = checkRecords(section, records);
  for (const each of leftOut) log.warn({ section, ...each }, 'unreadable records');
  for (const each of dropped) log.info({ section, ...each }, 'unreadable optional values');
}

export async function studentRoutes(app, { connector, tokens, limits, limitEpoch }) {
  // The plugin tags errors too, and would answer a repeated one with 304, which means success.
  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode >= 400) delete request.headers['if-none-match'];
  });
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

  /** Calls a method of the connector, and lets `read` take its answer within the same deadline. */
  const ask = (method, { claims, params }, read) =>
    askRegister(limits.connectorMs, async (signal) =>
      read(await connector[method]({ session: claims.session, ...params, signal }), signal),
    );

  app.get('/students/:studentId/:section', async (request, reply) => {
    const { section } = request.params;
    if (!SECTION_NAMES.includes(section)) throw new Refusal('unknown_address');
    const { year, records } = await ask('readSection', request, (answer) => ({
      year: answer.year,
      records: prepareRecords(section, answer.records),
    }));
    requireSameYear(request, year);
    await reply.send(records);
    // After the reply, so that nobody waits for it, and not again for a section that is unchanged.
    if (reply.statusCode === 200) logFaults(request.log, section, records);
    return reply;
  });

  app.route({
    method: ['GET', 'HEAD'],
    url: '/students/:studentId/documents/:documentId',
    // The app needs the true length, for its size limit and to notice a cut-off download.
    compress: false,
    async handler(request, reply) {
      const { year, file } = await ask('openDocument', request, async (answer, signal) => ({
        year: answer.year,
        file: answer.file && (await startFile(answer.file, signal)),
      }));
      // A refusal, a HEAD, a 304 or a phone that has left leaves the register's stream unread.
      if (file) finished(reply.raw, file.close);
      requireSameYear(request, year);
      if (!file) throw new Refusal('not_found');

      reply.type(file.contentType).header('content-disposition', 'attachment');
      if (file.size != null) reply.header('content-length', file.size);
      if (file.version != null) reply.header('etag', `"${encodeURIComponent(file.version)}"`);
      const isStream = file.body instanceof Readable;
      return reply.send(isStream && request.method === 'HEAD' ? undefined : file.body);
    },
  });
}
