import assert from 'node:assert/strict';
import { eventually } from './eventually.js';

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');

/** A name may go on after the words that a test gives: "Notes, 2 unread". */
const startingWith = (name) =>
  typeof name === 'string' ? new RegExp(`^${escaped(name)}(?![\\p{L}\\d])`, 'u') : name;

const holds = (text, wanted) =>
  typeof wanted === 'string' ? text.includes(wanted) : wanted.test(text);

/** A page, or a part of one, as its user meets it: roles, accessible names and visible text. */
export class Screen {
  constructor(root) {
    this.root = root;
  }

  control = (role, name, state) =>
    this.root.getByRole(role, { name: startingWith(name), ...state });
  button = (name) => this.control('button', name);
  tab = (name) => this.control('tab', name);
  checkbox = (name) => this.control('checkbox', name);
  field = (name) => this.root.getByLabel(name, { exact: true }).filter({ visible: true });
  within = (role, name) => new Screen(this.control(role, name));

  /** Presses buttons, one after the other. */
  async press(...names) {
    for (const name of names) await this.button(name).click();
  }

  async choose(...tabNames) {
    for (const name of tabNames) await this.tab(name).click();
  }

  /** The visible text on one line, without the icon font's glyphs. */
  async text() {
    const text = await this.root.innerText();
    return text.replace(/[\s\p{Co}]+/gu, ' ').trim();
  }

  names = (role, name) =>
    this.control(role, name).evaluateAll((all) =>
      all.map((each) => each.getAttribute('aria-label') ?? each.innerText),
    );

  /** Waits until all of these strings or patterns are on screen together. */
  shows = (...texts) =>
    eventually(async () => {
      const text = await this.text();
      for (const wanted of texts) assert.ok(holds(text, wanted), `No "${wanted}" in: ${text}`);
    });

  /** Waits until none of these is on screen. */
  lacks = (...texts) =>
    eventually(async () => {
      const text = await this.text();
      for (const wanted of texts) assert.ok(!holds(text, wanted), `"${wanted}" is in: ${text}`);
    });

  /** Waits for a control, in a `state` such as `{ checked: true }`. */
  has = (role, name, state) =>
    eventually(async () => {
      if (await this.control(role, name, state).count()) return;
      const others = (await this.names(role)).join('\n');
      assert.fail(`No ${role} "${name}" ${JSON.stringify(state ?? {})} among:\n${others}`);
    });

  /** Waits until the controls that match `name` are exactly the `expected` ones, in order. */
  lists = (role, name, expected) =>
    eventually(async () => assert.deepEqual(await this.names(role, name), expected)).catch(
      async (cause) => {
        throw new Error(`${cause.message}\nOn screen: ${await this.text()}`, { cause });
      },
    );
}
