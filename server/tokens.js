import { createHash, randomUUID, webcrypto } from 'node:crypto';
import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import { Refusal } from './refusals.js';

/** Public, so it may only ever protect invented data. */
export const DEMO_TOKEN_KEY = 'school-grade-diary demo key, not a secret';

export const bearerToken = ({ headers }) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** Tokens carry the whole session, encrypted, so any copy that has the key can read them. */
export async function createTokens(secret, lifetimeSeconds) {
  const digest = createHash('sha256').update(secret).digest();
  const key = await webcrypto.subtle.importKey('raw', digest, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  const accepted = { keyManagementAlgorithms: ['dir'], contentEncryptionAlgorithms: ['A256GCM'] };

  return {
    issue: (claims) =>
      new EncryptJWT(claims)
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .setJti(randomUUID())
        .setExpirationTime(`${lifetimeSeconds}s`)
        .encrypt(key),

    async read(token) {
      try {
        return (await jwtDecrypt(token, key, accepted)).payload;
      } catch {
        throw new Refusal('session_expired');
      }
    },

    /** The claims of a token that we issued, however long ago, or null. It grants no access. */
    async recognise(token) {
      try {
        return (await jwtDecrypt(token, key, accepted)).payload;
      } catch (error) {
        return error instanceof errors.JWTExpired ? error.payload : null;
      }
    },
  };
}
