import assert from 'node:assert/strict';
import { answered, statusesOf, tick } from './support/actions.js';
import { PARENT, STUDENT } from './support/App.js';
import { GIULIA } from './support/records.js';
import { storageOf } from './support/storage.js';
import { appTest } from './support/suite.js';

const FRESH = { accounts: [] };

async function submit(app, changes) {
  await app.fillCredentials({ ...STUDENT, ...changes });
  await app.press('Add account');
}

appTest('the form checks its fields before it calls the register', FRESH, async (app) => {
  await app.press('Add account', 'Add account');
  await app.lists('alert', undefined, [
    'Enter the school code',
    'Enter the user code',
    'Enter the password',
  ]);
  for (const schoolCode of ['ABC', 'ABCDEFGHIJKLM', 'DEMO-01']) {
    await submit(app, { schoolCode });
    await app.lists('alert', undefined, ['The school code is 4–12 letters or digits']);
  }
  assert.deepEqual(await app.controls.requests(), []);

  assert.equal(await app.field('Password').getAttribute('type'), 'password');
  await app.control('switch', 'Show what I typed').click();
  assert.notEqual(await app.field('Password').getAttribute('type'), 'password');

  await app.press('Back');
  await app.within('dialog').shows('What you typed will be lost.');
  await app.press('Cancel');
  assert.equal(await app.field('User code').inputValue(), 'student');

  await submit(app, { schoolCode: ' demo01 ', userCode: ' student ' });
  await app.has('button', 'Maths, average 7.50');
});

appTest('each refusal has its own message, and what was typed stays', FRESH, async (app) => {
  const refused = async (message, changes) => {
    await submit(app, changes);
    await app.lists('alert', undefined, [message]);
    assert.equal(await app.field('Password').inputValue(), 'demo');
  };
  await app.openAddAccount();
  await refused('School not found on the register platform', { schoolCode: 'NOSUCH' });
  await refused('User code or password not accepted', { role: 'Parent' });
  await app.controls.fail('signIn', { status: 429, retryAfter: 60, times: 1 });
  await refused('Too many attempts. Wait a few minutes, then try again.');
  await app.controls.fail('signIn', { status: 503, times: 1 });
  await refused('The register is not answering.');
  await app.controls.removeStudent('student', GIULIA);
  await refused('This account has no students on the register. Ask the school to link one.');

  await app.controls.clearRequests();
  await app.setOffline(true);
  await refused('Connect to the internet to add an account');
  assert.deepEqual(await app.controls.requests(), []);
  assert.deepEqual((await storageOf(app)).local, {});
});

appTest('a double tap, or adding it again, leaves one account', FRESH, async (app) => {
  await app.openAddAccount();
  await app.fillCredentials(PARENT);
  await app.controls.hold('signIn');
  await app.button('Add account').dblclick();
  await answered(app, '/login', [null]);
  await app.controls.release();
  await app.waitForSync();
  assert.deepEqual(await statusesOf(app, '/login'), [200]);
  await app.choose('Agenda');
  await tick(app, 'Read chapter 3');

  await app.controls.changePassword('parent', 'changed');
  await app.addAccount({ ...PARENT, password: 'changed' });
  await app.controls.expireTokens();
  await app.refresh();
  await app.choose('Agenda');
  await app.has('checkbox', 'Read chapter 3', { checked: true });
  await app.lacks('Sign in again');
  await app.openFromMore('Manage accounts');
  await app.lists('button', 'Remove', ['Remove, parent, DEMO01']);
  await app.shows(
    /Parent account Giulia Conti 3A · 2026\/27 Marco Conti 1C · 2026\/27/,
    'School code DEMO01 User code parent Role Parent Signed in',
  );
});
