import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  installRenderRecorder,
  recordRenders,
  throttleCpu,
} from '../../dev/automation/renderRecorder.mjs';
import { waitUntilSettled } from '../../dev/screenshots/waitUntilSettled.mjs';
import { dragCard, getVisibleByTestId, setUpPreview } from '../support/browser.mjs';

const LARGE_LIBRARY = { songs: 100000, silent: true };
const MAX_MOUNTED_ROW_COUNT = 80;

const openPreview = setUpPreview({ preparePage: installRenderRecorder });

async function openSwipe() {
  const page = await openPreview({ ...LARGE_LIBRARY, scenario: 'swipe' });
  await waitUntilSettled(page);
  await throttleCpu(page);
  return page;
}

async function countRowsAfterScrolling(page, testId) {
  const rows = getVisibleByTestId(page, testId);
  await rows.first().hover();
  await page.mouse.wheel(0, 4000);
  await waitUntilSettled(page);
  return rows.count();
}

test('renders nothing during a drag', async () => {
  const page = await openSwipe();
  await getVisibleByTestId(page, 'swipe-card').hover();

  const componentNames = await recordRenders(page, async () => {
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 30 });
  });

  assert.deepEqual(componentNames, []);
});

test('renders the card stack but nothing of Home on a swipe', async () => {
  const page = await openSwipe();

  const componentNames = await recordRenders(page, async () => {
    await dragCard(page, 'left');
    await page.getByText('Review 8 decisions').waitFor();
  });

  const screenPartPattern = /CardStack|AppHeader|Home|Month|Playlist|Screen$|Navigator/;
  const screenParts = componentNames.filter(name => screenPartPattern.test(name));
  assert.deepEqual(new Set(screenParts), new Set(['CardStack', 'Screen']));
});

for (const [scenario, testId] of [
  ['home', 'month-tile'],
  ['list', 'song-row'],
  ['review-large', 'review-row'],
]) {
  test(`mounts a bounded number of ${testId} elements for 100,000 songs`, async () => {
    const page = await openPreview({ ...LARGE_LIBRARY, scenario });

    const rowCount = await countRowsAfterScrolling(page, testId);

    assert.ok(rowCount > 0 && rowCount <= MAX_MOUNTED_ROW_COUNT, `rowCount=${rowCount}`);
  });
}
