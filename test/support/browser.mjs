import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import {
  createMonitoredPage,
  launchBrowser,
  waitUntilStarted,
} from '../../dev/automation/browser.mjs';
import { startPreviewServer } from '../../dev/automation/previewServer.mjs';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const DRAG_STEP_COUNT = 12;

/**
 * Registers the hooks of one test file and returns `openPreview(query, pageOptions)`, which resolves
 * to a Playwright page. A console warning or error, or an external request, fails the test.
 */
export function setUpPreview({ preparePage } = {}) {
  let server;
  let browser;
  const monitoredPages = [];

  before(async () => {
    browser = await launchBrowser();
    server = await startPreviewServer();
  });

  afterEach(async () => {
    for (const { page, consoleProblems, externalRequestUrls } of monitoredPages.splice(0)) {
      await page.close();
      assert.deepEqual(consoleProblems, []);
      assert.deepEqual(externalRequestUrls, []);
    }
  });

  after(() => Promise.all([browser?.close(), server?.close()]));

  return async function openPreview(query = {}, pageOptions = {}) {
    const monitoredPage = await createMonitoredPage(browser, {
      viewport: PHONE_VIEWPORT,
      ...pageOptions,
    });
    monitoredPages.push(monitoredPage);
    await preparePage?.(monitoredPage.page);
    await monitoredPage.page.goto(`${server.url}?${new URLSearchParams(query)}`);
    await waitUntilStarted(monitoredPage.page);
    return monitoredPage.page;
  };
}

/** Like `page.getByTestId`, without the elements of covered screens. */
export function getVisibleByTestId(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Drags the top card past its threshold. `direction` is `left` or `right`. */
export async function dragCard(page, direction) {
  const card = getVisibleByTestId(page, 'swipe-card');
  // Hovering waits until the card has stopped moving.
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  const distance = width * (direction === 'left' ? -0.5 : 0.5);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

export async function reloadPreview(page) {
  await page.reload();
  await waitUntilStarted(page);
}
