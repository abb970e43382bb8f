import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';

const ELEMENT_TIMEOUT_MS = 15_000;
const STATIONARY_FRAME_COUNT = 8;
const MOVEMENT_TIMEOUT_MS = 2000;
const ENABLED_SELECTOR = ':not([aria-disabled="true"])';

let root = null;

function waitForFrame() {
  return new Promise(requestAnimationFrame);
}

async function waitForElement(testId, selectorSuffix = '') {
  const selector = `[data-testid="${CSS.escape(testId)}"]:not([aria-hidden="true"] *)${selectorSuffix}`;
  const timeoutAt = performance.now() + ELEMENT_TIMEOUT_MS;
  while (performance.now() < timeoutAt) {
    await waitForFrame();
    const element = document.querySelector(selector);
    if (element) {
      return element;
    }
  }
  throw new Error(
    `Element is missing or disabled: testID=${testId}, timeoutMs=${ELEMENT_TIMEOUT_MS}`,
  );
}

// A sheet ignores a dismissal that arrives before it has been laid out and opened.
async function waitUntilStationary(element) {
  const timeoutAt = performance.now() + MOVEMENT_TIMEOUT_MS;
  let stationaryFrameCount = 0;
  while (stationaryFrameCount < STATIONARY_FRAME_COUNT && performance.now() < timeoutAt) {
    const { top } = element.getBoundingClientRect();
    await waitForFrame();
    stationaryFrameCount =
      element.getBoundingClientRect().top === top ? stationaryFrameCount + 1 : 0;
  }
}

// scrollIntoView would also move the clipped containers that a finger cannot scroll.
function findScrollContainer(element) {
  const parent = element.parentElement;
  const isScrollable = parent && ['auto', 'scroll'].includes(getComputedStyle(parent).overflowY);
  return !parent || isScrollable ? parent : findScrollContainer(parent);
}

/** Renders the app and performs a scenario's steps in the browser. */
export const domDriver = {
  renderApp({ Root = App, ...props }) {
    root = createRoot(document.getElementById('root'));
    flushSync(() => root.render(<Root {...props} />));
  },
  unmountApp() {
    root?.unmount();
    root = null;
  },
  findElement: waitForElement,
  async pressElement(testId) {
    // Pressable applies `disabled` in an effect, so it drops a click in the frame that enables it.
    await waitUntilStationary(await waitForElement(testId, ENABLED_SELECTOR));
    const element = await waitForElement(testId, ENABLED_SELECTOR);
    element.click();
  },
  async typeText(testId, text) {
    const input = await waitForElement(testId);
    input.focus();
    input.select();
    document.execCommand('insertText', false, text);
  },
  async scrollToElement(testId) {
    const element = await waitForElement(testId);
    await waitUntilStationary(element);
    const { top, height } = element.getBoundingClientRect();
    findScrollContainer(element)?.scrollBy({ top: top + height / 2 - innerHeight / 2 });
  },
  async runCallback(callback) {
    await waitForFrame();
    await callback();
  },
};
