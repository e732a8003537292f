import { openDiary } from '../../../data/diary';
import { Failure } from '../../../data/Failure';
import { isSyncing, QUICK } from '../harness/diary';
import { hasSetIn, newPhone, phone } from '../harness/phone';
import { ensure, INVARIANTS } from './invariants';
import { RECORD_INVARIANTS } from './recordInvariants';
import { Register } from './register';
import { takeSnapshot } from './snapshot';
import { SCHOOL_STEPS, USER_STEPS } from './steps';

const turn = () => new Promise(setImmediate);

/** One phone and one register, taken through steps. `tally` counts what really happened. */
export class World {
  constructor(tally) {
    newPhone();
    this.tally = tally;
    /** What the checks remember of each profile, over all steps. */
    this.history = new Map();
    this.register = new Register();
    phone.fetch = this.register.fetch;
    phone.storage.set('settings', '{"autoSync":false}');
  }

  count(name) {
    this.tally[name] = (this.tally[name] ?? 0) + 1;
  }

  async launch() {
    this.diary = await openDiary({ timing: { ...QUICK, retryDelaysMs: [0] } });
    await this.diary.start();
    this.before ??= takeSnapshot();
  }

  async settle() {
    do await turn();
    while (isSyncing(this.diary));
  }

  /** Closing the file undoes an open transaction, as SQLite does after a crash. */
  async stop() {
    await this.diary.close().catch(() => {});
    phone.database.close();
    phone.trouble = null;
  }

  async act({ name, a, b, duringSync }) {
    const { diary, step } = this;
    const sync = step.isDuringSync && diary.sync.syncProfile(diary.household.active()?.id);
    for (let turns = 0; turns < duringSync; turns++) await turn();
    try {
      await (USER_STEPS[name] ?? SCHOOL_STEPS[name])(this, a, b);
      step.isDone = true;
    } catch (error) {
      const isExplained = error instanceof Failure || phone.trouble?.after < 0;
      if (!isExplained) throw error;
    }
    await sync;
    await this.settle();
  }

  async take(plan) {
    const { delays, duringSync, trouble, bad } = plan;
    const { register, before } = this;
    const isDuringSync = duringSync !== null;
    const step = { isDuringSync, removes: new Set(), synced: new Set() };
    this.step = step;
    register.sent.clear();
    register.forbidden.clear();
    register.wire = { delays, bad: bad && { ...bad }, count: 0 };
    phone.requests.length = 0;
    phone.trouble = trouble && { ...trouble };

    await this.act(plan);

    const hasCrashed = hasSetIn('crash');
    step.hadFullDisk = hasSetIn('fullDisk');
    const hadBadReply = bad && register.wire.bad.times < bad.times;
    if (hasCrashed || step.hadFullDisk || hadBadReply || isDuringSync) step.synced.clear();
    if (hasCrashed || step.relaunches) {
      await this.stop();
      await this.launch();
      // An app that could not write down a refusal cannot remember it over a launch.
      for (const account of register.accounts) account.refusals = 0;
    }
    phone.trouble = null;
    // Only an app that has died meets errors that it does not expect.
    const logged = phone.consoleLines.splice(0);
    ensure(hasCrashed || !logged.length, 'An error was logged', logged);

    const after = takeSnapshot();
    const { diary, history } = this;
    for (const check of [...INVARIANTS, ...RECORD_INVARIANTS]) {
      check({ before, after, step, register, diary, history });
    }
    this.before = after;
    const profiles = [...after.profiles.values()];
    const events = {
      steps: true,
      crashes: hasCrashed,
      fullDisks: step.hadFullDisk,
      badReplies: hadBadReply,
      removals: [...step.removes].some((id) => !after.profiles.has(id)),
      closedYears: profiles.some((p) => p.isClosed && !before.profiles.get(p.id)?.isClosed),
      newYears: profiles.some((p) => p.isPast && !before.profiles.get(p.id)?.isPast),
    };
    for (const event of Object.keys(events)) if (events[event]) this.count(event);
  }
}
