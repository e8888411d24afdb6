const assert = require('node:assert/strict');
const { after, afterEach, before, test } = require('node:test');

const { pressControl } = require('./support/pressControl');
const { startApiServer } = require('./support/startApiServer');
const { startPreview } = require('./support/startPreview');

let apiServer;
let preview;

before(async () => {
  apiServer = await startApiServer();
  preview = await startPreview({ apiUrl: apiServer.apiUrl });
});

afterEach(() => Promise.all(preview.browser.contexts().map(context => context.close())));

after(async () => {
  await preview?.stopPreview();
  await apiServer?.stopApiServer();
});

const pressButton = (page, name) => pressControl(page.getByRole('button', { name, exact: true }));
const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
const findText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** Presses a button, and resolves when the server has stored the change that it causes. */
function pressAndWaitForSync(page, name) {
  return Promise.all([page.waitForResponse('**/entitlement/sync'), pressButton(page, name)]);
}

async function signInByEmail(page, email) {
  const query = new URLSearchParams({ email });
  await fetch(`${apiServer.apiUrl}/dev/rate-limits?${query}`, { method: 'DELETE' });
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await findText(page, 'Check your email').waitFor();
  const code = await apiServer.getSignInCode(email);
  await Promise.all([
    page.waitForResponse('**/entitlement/sync'),
    page.waitForEvent('websocket').then(socket => socket.waitForEvent('framereceived')),
    fillField(page, 'Sign-in code', code),
  ]);
}

async function installAndSignIn(email) {
  const page = await preview.openApp({ data: null });
  await signInByEmail(page, email);
  return page;
}

async function openGameSetupForNewTeam(page) {
  await pressButton(page, 'Add team');
  await fillField(page, 'Team name', 'Comets');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add player');
  await fillField(page, 'First name', 'Aria');
  await pressButton(page, 'Save');
  await pressButton(page, 'Start Game');
}

async function openAccountAndReadUserId(page) {
  await pressButton(page, 'Account');
  return findText(page, /^[\da-f-]{36}$/).textContent();
}

async function confirmDeletion(page) {
  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete account');
}

test('keeps an email session after a restart', async () => {
  const page = await installAndSignIn('restart@example.com');

  const [response] = await Promise.all([page.waitForResponse('**/entitlement'), page.reload()]);

  assert.equal(response.status(), 200);
});

test('signs in with an identity token and its nonce', async () => {
  const page = await preview.openApp({ data: null });

  await pressButton(page, 'Sign in with Apple');
  await pressButton(page, 'Account');

  assert.equal(await findText(page, /^Signed in with/).textContent(), 'Signed in with Apple');
});

test('pushes a purchase to another phone of the same account', async () => {
  const firstPage = await installAndSignIn('purchase@example.com');
  const secondPage = await installAndSignIn('purchase@example.com');
  await pressButton(secondPage, 'Account');

  await pressButton(firstPage, 'Account');
  await pressButton(firstPage, 'See plans');
  await pressButton(firstPage, 'Subscribe to Pro');

  await assert.doesNotReject(findText(secondPage, 'Pro').waitFor());
});

test('keeps the trial used after a reinstall', async () => {
  const page = await installAndSignIn('trial@example.com');
  await openGameSetupForNewTeam(page);
  await pressAndWaitForSync(page, 'Start free game');
  await page.close();

  const reinstalledPage = await installAndSignIn('trial@example.com');
  await openGameSetupForNewTeam(reinstalledPage);
  await pressButton(reinstalledPage, 'Start');

  await assert.doesNotReject(
    findText(reinstalledPage, 'You’ve played your one free game.').waitFor(),
  );
});

test('creates a new account at the next sign-in after a deletion', async () => {
  const page = await installAndSignIn('deletion@example.com');
  const deletedUserId = await openAccountAndReadUserId(page);

  await confirmDeletion(page);
  await signInByEmail(page, 'deletion@example.com');

  assert.notEqual(await openAccountAndReadUserId(page), deletedUserId);
});

test('pushes a deletion to another phone of the same account', async () => {
  const firstPage = await installAndSignIn('two-phones@example.com');
  const secondPage = await installAndSignIn('two-phones@example.com');

  await pressButton(firstPage, 'Account');
  await confirmDeletion(firstPage);

  await assert.doesNotReject(findText(secondPage, 'Your account was deleted.').waitFor());
});
