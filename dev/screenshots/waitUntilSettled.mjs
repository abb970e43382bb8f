/* eslint-env browser */

const QUIET_FRAME_COUNT = 12;

// A spinner or a playing preview never settles.
const SETTLE_TIMEOUT_MS = 2500;

// A Skia animation changes no DOM node, so a canvas gets a fixed time to finish drawing.
const CANVAS_ANIMATION_MS = 900;

async function waitInPage({ quietFrameTarget, timeoutMs, canvasAnimationMs }) {
  const startedAt = performance.now();
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => (quietFrameCount = 0));
  observer.observe(document.body, {
    attributes: true,
    childList: true,
    characterData: true,
    subtree: true,
  });

  while (quietFrameCount < quietFrameTarget && performance.now() - startedAt < timeoutMs) {
    await new Promise(requestAnimationFrame);
    const isAnimating =
      document.getAnimations().some(animation => animation.playState === 'running') ||
      (document.querySelector('canvas') && performance.now() - startedAt < canvasAnimationMs);
    quietFrameCount = isAnimating ? 0 : quietFrameCount + 1;
  }
  observer.disconnect();
  await Promise.allSettled(Array.from(document.images, image => image.decode()));
}

/** Resolves when the page has stopped changing and its images are decoded. */
export function waitUntilSettled(page) {
  return page.evaluate(waitInPage, {
    quietFrameTarget: QUIET_FRAME_COUNT,
    timeoutMs: SETTLE_TIMEOUT_MS,
    canvasAnimationMs: CANVAS_ANIMATION_MS,
  });
}
