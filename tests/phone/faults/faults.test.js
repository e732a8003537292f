// See docs/faults.md.
import fc from 'fast-check';
import { stepArbitrary } from './steps';
import { World } from './world';

const STEPS = Number(process.env.FAULT_STEPS ?? 1500);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const STEPS_PER_PHONE = 50;
const FIRST_STEP = { name: 'signIn', a: 0, b: 0, delays: [0], duringSync: null };

async function live(plans, tally) {
  const world = new World(tally);
  await world.launch();
  try {
    for (const plan of [FIRST_STEP, ...plans]) await world.take(plan);
  } finally {
    await world.stop();
  }
}

/** Leaves out each step that the failure does not need. fast-check cannot shorten a fixed length. */
async function shortened(plans, error) {
  let shortest = { plans, error };
  for (const plan of [...plans].reverse()) {
    const fewer = shortest.plans.filter((other) => other !== plan);
    await live(fewer, {}).catch((again) => (shortest = { plans: fewer, error: again }));
  }
  const steps = shortest.plans.map((plan) => JSON.stringify(plan)).join('\n');
  return new Error(`Seed ${SEED}, after:\n${steps}`, { cause: shortest.error });
}

test(
  `nothing is lost, mixed up or left behind in ${STEPS} steps`,
  async () => {
    const tally = {};
    const length = STEPS_PER_PHONE - 1;
    const { failed, counterexample, errorInstance } = await fc.check(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: length, maxLength: length }), (plans) =>
        live(plans, tally),
      ),
      { seed: SEED, numRuns: Math.ceil(STEPS / STEPS_PER_PHONE), endOnFailure: true },
    );
    if (process.env.FAULT_STEPS) process.stdout.write(`${JSON.stringify(tally)}\n`);
    if (failed) throw await shortened(counterexample[0], errorInstance);
    for (const event of [
      'crashes',
      'fullDisks',
      'badReplies',
      'removals',
      'newYears',
      'closedYears',
    ]) {
      expect(tally[event]).toBeGreaterThan(0);
    }
  },
  120_000 + STEPS * 200,
);
