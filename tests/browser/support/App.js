import assert from 'node:assert/strict';
import * as ENGLISH from '../../../constants/labels/en/index.js';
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
  /** The labels by which the methods below find their controls. */
  labels = ENGLISH;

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
    const { ACCOUNTS, ROLE_NAMES } = this.labels;
    await this.field(ACCOUNTS.schoolCode).fill(schoolCode);
    await this.field(ACCOUNTS.userCode).fill(userCode);
    await this.field(ACCOUNTS.password).fill(password);
    await this.control('radio', ROLE_NAMES[role.toLowerCase()]).click();
  }

  /** From Welcome or any tab to the Add account form. */
  async openAddAccount() {
    const { ACCOUNTS, SHELL } = this.labels;
    await this.button(ACCOUNTS.add).or(this.button(SHELL.switchProfile)).waitFor();
    if (await this.button(SHELL.switchProfile).count()) await this.press(SHELL.switchProfile);
    await this.press(ACCOUNTS.add);
  }

  /** Ends on Grades, with the account's first student synced. Siblings may still be syncing. */
  async addAccount(credentials = PARENT) {
    await this.openAddAccount();
    await this.fillCredentials(credentials);
    await this.press(this.labels.ACCOUNTS.add);
    await this.waitForSync();
  }

  /** Waits for the sync of the student on screen or, on Family, of everyone. */
  waitForSync = () =>
    eventually(async () =>
      assert.equal(await this.button(this.labels.SHELL.refresh).getAttribute('aria-busy'), 'false'),
    );

  /** Waits for every child's sync, which only Family shows. Starts on a tab, and ends on it. */
  async waitForFamilySync() {
    await this.press(this.labels.SHELL.switchProfile, this.labels.FAMILY.title);
    await this.has('button', this.labels.FAMILY.refreshAll);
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
    await this.press(this.labels.SHELL.refresh);
    await this.waitForSync();
  }

  /** Leaves as many pages, waiting for each: the browser's history moves in its own time. */
  async back(pages = 1) {
    for (let left = pages; left > 0; left--) await this.#leaveBy(this.labels.COMMON.back);
  }

  async switchTo(student) {
    await this.press(this.labels.SHELL.switchProfile);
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
    await this.choose(this.labels.SHELL.tabs.more);
    await this.press(tile);
  }
}
