import { test } from 'node:test';
import { getVisibleByTestId, setUpPreview } from '../support/browser.mjs';

const openPreview = setUpPreview();

test('scrolling the pager to its end reaches the access request', async () => {
  const page = await openPreview({ scenario: 'onboarding' });
  await page.getByTestId('onboarding-pager').hover();

  await page.mouse.wheel(2 * page.viewportSize().width, 0);

  await getVisibleByTestId(page, 'allow-access-button').waitFor();
});
