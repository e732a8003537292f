import { randomUUID } from 'node:crypto';
import { sessionSchema } from '../../contract/signIn.js';
import { askRegister } from '../askRegister.js';
import { readCredentials } from '../credentials.js';
import { createGuessLimit } from '../guessLimit.js';
import { bearerToken } from '../tokens.js';

export async function signInRoute(app, { connector, tokens, limits, limitEpoch }) {
  const limitGuesses = createGuessLimit(app, { limits, limitEpoch });

  const signIn = (credentials) =>
    askRegister(limits.connectorMs, async (signal) => {
      const { session, students } = await connector.signIn({ ...credentials, signal });
      return { session, students: sessionSchema.shape.students.parse(students) };
    });

  app.post('/auth/login', async (request) => {
    const credentials = readCredentials(request.body);
    const { schoolCode, role, userCode } = credentials;
    const account = [schoolCode, role, userCode].join('/');
    const earlier = await tokens.recognise(bearerToken(request));
    const device = earlier?.account === account ? earlier.device : null;

    const { session, students } = await limitGuesses(
      request,
      { schoolCode, userCode, device },
      () => signIn(credentials),
    );
    const token = await tokens.issue({
      account,
      device: device ?? randomUUID(),
      schoolCode,
      session,
      students: students.map(({ remoteStudentId, year }) => ({ id: remoteStudentId, year })),
    });
    return { token, students };
  });
}
