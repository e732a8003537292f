import { Refusal } from './refusals.js';

// Too few, and other sign-ins would push out an account that has used up its guesses.
const REMEMBERED_BUDGETS = 100_000;

/** A register's database may ignore case, accents and invisible characters in a user code. */
const plainSpelling = (userCode) =>
  userCode
    .normalize('NFKD')
    .replace(/[\p{M}\p{C}]/gu, '')
    .toLowerCase();

/**
 * Limits rejected sign-ins per account, not per address: a whole school shares one address.
 * Unknown devices share one budget, and a device that has signed in before has its own, so a
 * stranger's guesses cannot stop a family's updates.
 */
export function createGuessLimit(app, { limits, limitEpoch }) {
  app.decorateRequest('guesser', null);
  const budget = (max, partsOf) =>
    app.createRateLimit({
      max,
      timeWindow: limits.failedSignInWindowMs,
      cache: REMEMBERED_BUDGETS,
      keyGenerator: ({ guesser }) => [limitEpoch(), ...partsOf(guesser)].join('/'),
    });
  const accountOf = ({ schoolCode, userCode }) => [schoolCode, plainSpelling(userCode)];

  const forStrangers = [budget(limits.failedSignIns, accountOf)];
  const forKnownDevices = [
    budget(limits.failedSignIns, ({ device }) => [device]),
    // Whoever once knew the password could have collected any number of tokens.
    budget(limits.failedSignInsOfKnownDevices, accountOf),
  ];

  return async function limitGuesses(request, guesser, signIn) {
    request.guesser = guesser;
    const budgets = guesser.device ? forKnownDevices : forStrangers;
    // Counted first and given back afterwards, so that parallel guesses cannot slip through.
    const counts = await Promise.all(budgets.map((count) => count(request)));
    let wasRejected = false;
    try {
      const spent = counts.find(({ isExceeded }) => isExceeded);
      if (spent) throw new Refusal('too_many_requests', { retryAfter: spent.ttlInSeconds });
      return await signIn();
    } catch (error) {
      wasRejected = error.code === 'wrong_credentials';
      throw error;
    } finally {
      if (!wasRejected) await Promise.all(budgets.map((count) => count(request, { refund: true })));
    }
  };
}
