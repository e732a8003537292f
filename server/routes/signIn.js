import { credentialsSchema, sessionSchema } from '../../contract/signIn.js';
import { askRegister } from '../askRegister.js';
import { Refusal } from '../refusals.js';

function readCredentials(body) {
  const { data, error } = credentialsSchema.safeParse(body);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal('bad_request', { message: `${path[0] ?? 'body'}: ${message}` });
}

export async function signInRoute(app, { connector, tokens, limits, limitEpoch }) {
  // Per account, not per address: a whole school shares one address.
  const countAttempt = app.createRateLimit({
    max: limits.failedSignIns,
    timeWindow: limits.failedSignInWindowMs,
    // The accounts remembered: too few, and other sign-ins would push a locked one out.
    cache: 100_000,
    keyGenerator: ({ body: { schoolCode, role, userCode } }) =>
      [limitEpoch(), schoolCode, role, userCode.toLowerCase()].join('/'),
  });

  const signIn = (credentials) =>
    askRegister(limits.connectorMs, async (signal) => {
      const { session, students } = await connector.signIn({ ...credentials, signal });
      return { session, students: sessionSchema.shape.students.parse(students) };
    });

  app.post('/auth/login', async (request) => {
    request.body = readCredentials(request.body);
    // Counted first and given back afterwards, so that parallel guesses cannot slip through.
    const { isExceeded, ttlInSeconds } = await countAttempt(request);
    let wasRejected = false;
    try {
      if (isExceeded) throw new Refusal('too_many_requests', { retryAfter: ttlInSeconds });
      const { session, students } = await signIn(request.body);
      const token = await tokens.issue({
        schoolCode: request.body.schoolCode,
        session,
        students: students.map(({ remoteStudentId, year }) => ({ id: remoteStudentId, year })),
      });
      return { token, students };
    } catch (error) {
      wasRejected = error.code === 'wrong_credentials';
      throw error;
    } finally {
      if (!wasRejected) await countAttempt(request, { refund: true });
    }
  });
}
