import { startApp } from '../../../src/store/app/appThunks';
import { createAppStore } from '../../../src/store/createAppStore';
import { setProEntitlement } from './scenarioServices';

const DEFAULT_ROUTES = [{ name: 'Tabs' }];

function runStep(step, driver, context) {
  if (step.press) {
    return driver.pressElement(step.press);
  }
  if (step.type) {
    return driver.typeText(step.type, step.text);
  }
  if (step.scrollTo) {
    return driver.scrollToElement(step.scrollTo);
  }
  if (step.waitFor) {
    return driver.findElement(step.waitFor);
  }
  if (step.run) {
    return driver.runCallback(() => step.run(context));
  }
  throw new Error(`Unknown scenario step: keys=${Object.keys(step)}`);
}

/**
 * Starts a store on `services`, renders the app and runs the steps. `driver` renders and operates
 * the app: through the DOM in the preview, through Testing Library under Jest.
 */
export async function runScenario(scenario, services, driver) {
  const {
    routes = DEFAULT_ROUTES,
    steps = [],
    waitsForStart = true,
    createStartThunk = startApp,
  } = scenario;
  if (scenario.isPro) {
    setProEntitlement(services, true);
  }
  await scenario.beforeStart?.(services);

  const store = createAppStore(services);
  const context = { store, services };
  const appStart = store.dispatch(createStartThunk());
  if (waitsForStart) {
    await appStart;
  }
  await scenario.afterStart?.(context);

  await driver.renderApp({ ...context, Root: scenario.Root, initialNavigationState: { routes } });
  for (const step of steps) {
    await runStep(step, driver, context);
  }
  return context;
}
