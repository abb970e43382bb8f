import { chromium } from 'playwright-core';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const PAGE_TIMEOUT_MS = 60_000;

// Chromium's software renderer reports its own performance on the page's console.
const GRAPHICS_DRIVER_MESSAGE = /GL Driver Message|software WebGL/;

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH and CHROMIUM_PATH is unset`,
    );
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({ executablePath: findChromiumPath() });
}

/** Returns a page with empty storage, and two arrays that fill while the page runs. */
export async function createMonitoredPage(browser, pageOptions) {
  const page = await browser.newPage(pageOptions);
  const consoleProblems = [];
  const externalRequestUrls = [];

  page.setDefaultTimeout(PAGE_TIMEOUT_MS);
  page.on('pageerror', error => consoleProblems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !GRAPHICS_DRIVER_MESSAGE.test(message.text())) {
      consoleProblems.push(message.text());
    }
  });
  page.on('request', request => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
      externalRequestUrls.push(request.url());
    }
  });
  return { page, consoleProblems, externalRequestUrls };
}

/** Resolves when the app, in the page or its iframe, is rendered and its scenario's steps have run. */
export async function waitUntilStarted(page) {
  await page.waitForFunction(() => (window[0] ?? window).preview !== undefined);
  await page.evaluate(async () => {
    await (window[0] ?? window).preview.started;
  });
}
