import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getVisibleByTestId, setUpPreview } from '../support/browser.mjs';

const openPreview = setUpPreview();

test('follows a fast drag of the play-count slider to its end', async () => {
  const page = await openPreview({ scenario: 'filter-play-count' });
  const slider = getVisibleByTestId(page, 'min-play-count-slider');
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await page.getByText('100+ plays').waitFor();
  assert.equal(await getVisibleByTestId(page, 'filter-sheet').count(), 1);
});
