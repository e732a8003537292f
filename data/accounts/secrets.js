import { vault } from '../device/vault';
import { Failure } from '../Failure';

// Keychain entries cannot be listed and can outlive an uninstall, so we keep our own index.
const INDEX_KEY = 'credential-index';
const KINDS = ['password', 'token'];

const readIndex = async () => JSON.parse((await vault.read(INDEX_KEY)) ?? '[]');
const keyOf = (credentialRef, kind) => `${credentialRef}.${kind}`;

/** Null means that it is gone. A failure, as on a locked phone, passes. */
export const readSecret = (account, kind) =>
  vault.read(keyOf(account.credentialRef, kind)).catch(() => {
    throw new Failure('locked');
  });

export async function saveSecrets({ credentialRef }, secrets) {
  const index = await readIndex();
  if (!index.includes(credentialRef)) {
    await vault.write(INDEX_KEY, JSON.stringify([...index, credentialRef]));
  }
  for (const [kind, secret] of Object.entries(secrets)) {
    await vault.write(keyOf(credentialRef, kind), secret, { isPassword: kind === 'password' });
  }
}

/** Deletes the secrets of every account but these. */
export async function keepOnlySecretsOf(accounts) {
  const index = await readIndex();
  const kept = new Set(accounts.map((account) => account.credentialRef));
  const strays = index.filter((credentialRef) => !kept.has(credentialRef));
  if (!strays.length) return;
  for (const credentialRef of strays) {
    for (const key of KINDS.map((kind) => keyOf(credentialRef, kind))) {
      await vault.remove(key);
      // A failed delete reports nothing. It stays in the index, for the next launch.
      if ((await vault.read(key)) !== null) kept.add(credentialRef);
    }
  }
  const left = index.filter((credentialRef) => kept.has(credentialRef));
  await (left.length ? vault.write(INDEX_KEY, JSON.stringify(left)) : vault.remove(INDEX_KEY));
}
