import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reloadPreview, setUpPreview } from '../support/browser.mjs';

const WIDE_VIEWPORT = { width: 1280, height: 900 };

const openPreview = setUpPreview();

/** Calls a method of one of the running app's services. */
function callService(pageOrFrame, serviceName, methodName, ...parameters) {
  return pageOrFrame.evaluate(
    async call => {
      const { services } = await window.preview.started;
      return services[call.serviceName][call.methodName](...call.parameters);
    },
    { serviceName, methodName, parameters },
  );
}

test('starts as a fresh install without a scenario', async () => {
  const page = await openPreview();

  assert.equal(await callService(page, 'musicLibrary', 'getAuthorizationStatus'), 'notDetermined');
});

test('keeps more stored data across a reload than localStorage can hold', async () => {
  const page = await openPreview();
  const text = 'x'.repeat(6_000_000);
  await callService(page, 'keyValueStorage', 'setItem', 'large', text);

  await reloadPreview(page);

  assert.equal(
    (await callService(page, 'keyValueStorage', 'getItem', 'large'))?.length,
    text.length,
  );
});

test('keeps granted access across a reload', async () => {
  const page = await openPreview();
  await callService(page, 'musicLibrary', 'requestAccess');

  await reloadPreview(page);

  assert.equal(await callService(page, 'musicLibrary', 'getAuthorizationStatus'), 'granted');
});

test('disconnects the app when the Offline switch is turned on', async () => {
  const page = await openPreview({ scenario: 'home' }, { viewport: WIDE_VIEWPORT });

  await page.getByRole('switch', { name: 'Offline' }).click();

  assert.equal(await callService(page.frames()[1], 'networkMonitor', 'isConnected'), false);
});

test('erases stored data when Reset is pressed', async () => {
  const page = await openPreview({}, { viewport: WIDE_VIEWPORT });
  await page.getByLabel('Permission').selectOption('blocked');

  await page.getByRole('button', { name: 'Reset' }).click();

  assert.equal(await page.getByLabel('Permission').inputValue(), 'notDetermined');
});

test('disables the watch buttons while the watch app is not installed', async () => {
  const page = await openPreview({ scenario: 'home-pro' }, { viewport: WIDE_VIEWPORT });

  assert.equal(await page.getByRole('button', { name: 'Play/Pause' }).isDisabled(), true);
});

test('disables the Mac buttons while no Mac is paired', async () => {
  const page = await openPreview({ scenario: 'home-pro' }, { viewport: WIDE_VIEWPORT });

  await page.getByLabel('Playing on the Mac').selectOption({ index: 1 });

  assert.equal(await page.getByRole('button', { name: 'Keep' }).isDisabled(), true);
});

test('enables the Mac buttons once a Mac is paired', async () => {
  const page = await openPreview({ scenario: 'companions-ready' }, { viewport: WIDE_VIEWPORT });

  await page.getByLabel('Playing on the Mac').selectOption({ index: 1 });

  await page.getByRole('button', { name: 'Keep', disabled: false }).waitFor();
});
