/** Runs in the page before React loads, and lists the components that each commit rendered. */
function installRecorder() {
  // The fiber flag that React sets when it calls a component's function.
  const PERFORMED_WORK = 1;
  window.renderedComponentNames = [];

  function visitFiber(fiber) {
    const previousFiber = fiber.alternate;
    if (typeof fiber.type === 'function' && fiber.flags % 2 === PERFORMED_WORK) {
      window.renderedComponentNames.push(fiber.type.displayName ?? fiber.type.name);
    }
    // React reuses the children of a subtree that it skipped, along with their old flags.
    if (fiber.child !== previousFiber?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        visitFiber(child);
      }
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    isDisabled: false,
    checkDCE() {},
    inject: () => 1,
    onCommitFiberRoot: (rendererId, root) => visitFiber(root.current),
    onCommitFiberUnmount() {},
  };
}

const CPU_SLOWDOWN = 4;

export function installRenderRecorder(page) {
  return page.addInitScript(installRecorder);
}

export async function throttleCpu(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
}

/** Resolves to the names of the components that rendered while `performAction` ran. */
export async function recordRenders(page, performAction) {
  await page.evaluate(() => window.renderedComponentNames.splice(0));
  await performAction();
  return page.evaluate(() => window.renderedComponentNames.splice(0));
}
