import assert from 'node:assert/strict';
import { eventually } from './eventually.js';
import { Screen } from './Screen.js';

export const PARENT = {
  schoolCode: 'DEMO01',
  userCode: 'parent',
  password: 'demo',
  role: 'Parent',
};
export const STUDENT = { ...PARENT, userCode: 'student', role: 'Student' };
export const OTHER_SCHOOL = { ...PARENT, schoolCode: 'DEMO02' };

/** The app in a browser, with the stand-in that serves it. `startApp` makes one. */
export class App extends Screen {
  #parts;
  /** Exceptions that the page left uncaught. */
  errors = [];

  constructor(parts) {
    super();
    this.#parts = parts;
    this.url = parts.server.url;
    this.controls = parts.server.controls;
  }

  async startBrowser() {
    this.context = await this.#parts.openContext();
    this.page = this.context.pages()[0] ?? (await this.context.newPage());
    this.root = this.page.locator('body');
    this.page.on('pageerror', (error) => this.errors.push(error));
  }

  async restartBrowser() {
    await this.context.close();
    await this.startBrowser();
  }

  stopServer = () => this.#parts.server.close();

  async close() {
    await this.context.close();
    await Promise.all([this.#parts.ownBrowser?.close(), this.stopServer()]);
  }

  open = (path = '/') => this.page.goto(this.url + path);

  async setOffline(isOffline) {
    await this.context.setOffline(isOffline);
    await eventually(async () =>
      assert.equal(await this.page.evaluate(() => navigator.onLine), !isOffline),
    );
  }

  async fillCredentials({ schoolCode, userCode, password, role }) {
    await this.field('School code').fill(schoolCode);
    await this.field('User code').fill(userCode);
    await this.field('Password').fill(password);
    await this.control('radio', role).click();
  }

  /** From Welcome or any tab to the Add account form. */
  async openAddAccount() {
    await this.button(/^(Add account|Switch profile)/).waitFor();
    if (await this.button('Switch profile').count()) await this.press('Switch profile');
    await this.press('Add account');
  }

  /** Ends on Grades, with the account's first student synced. Siblings may still be syncing. */
  async addAccount(credentials = PARENT) {
    await this.openAddAccount();
    await this.fillCredentials(credentials);
    await this.press('Add account');
    await this.waitForSync();
  }

  /** Waits for the sync of the student on screen or, on Family, of everyone. */
  waitForSync = () =>
    eventually(async () =>
      assert.equal(await this.button('Refresh').getAttribute('aria-busy'), 'false'),
    );

  /** Waits for every child's sync, which only Family shows. Starts on a tab, and ends on it. */
  async waitForFamilySync() {
    await this.press('Switch profile', 'Family');
    await this.has('button', 'Refresh all');
    await this.waitForSync();
    await this.back();
  }

  /** Waits until the app could be launched with no server. */
  waitUntilInstalled = () =>
    eventually(async () => {
      const state = await this.page.evaluate(
        async () => (await navigator.serviceWorker.getRegistration())?.active?.state,
      );
      assert.equal(state, 'activated', 'The service worker is not active');
    });

  async refresh() {
    await this.press('Refresh');
    await this.waitForSync();
  }

  /** Leaves as many pages, waiting for each: the browser's history moves in its own time. */
  async back(pages = 1) {
    for (let left = pages; left > 0; left--) await this.#leaveBy('Back');
  }

  async switchTo(student) {
    await this.press('Switch profile');
    await this.#leaveBy(student);
  }

  async #leaveBy(name) {
    await this.button(name).waitFor();
    const address = this.page.url();
    await this.press(name);
    await eventually(() => assert.notEqual(this.page.url(), address));
  }

  /** Opens one of More's tiles, from any tab. */
  async openFromMore(tile) {
    await this.choose('More');
    await this.press(tile);
  }
}
