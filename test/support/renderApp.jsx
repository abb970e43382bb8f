import {
  act,
  fireEvent,
  renderAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { dropSubscriptions } from '../../dev/fakes/createFakeServices';
import { getScenario } from '../../dev/scenarios';
import { runScenario } from '../../dev/scenarios/runner/runScenario';
import {
  createScenarioServices,
  stopScenarioServices,
} from '../../dev/scenarios/runner/scenarioServices';
import { App } from '../../src/App';

const SWIPE_VELOCITY = 1200;

const runningServices = [];

afterEach(() => runningServices.splice(0).forEach(stopScenarioServices));

async function findElement(testId) {
  const [element] = await screen.findAllByTestId(testId);
  return element;
}

/** Presses the first element with `testId`, once there is one and it is enabled. */
export async function pressElement(testId) {
  await waitFor(() => expect(screen.getAllByTestId(testId)[0]).toBeEnabled());
  await userEvent.press(await findElement(testId));
}

const testingLibraryDriver = {
  renderApp: ({ Root = App, ...props }) => renderAsync(<Root {...props} />),
  findElement,
  pressElement,
  async typeText(testId, text) {
    const input = await findElement(testId);
    fireEvent(input, 'focus');
    fireEvent.changeText(input, text);
  },
  // Jest has no layout, so there is nothing to scroll.
  scrollToElement: findElement,
  runCallback: callback => act(async () => callback()),
};

/**
 * Renders the whole app on fakes and returns `{ store, services }`. `scenario` names a scenario;
 * the other options are scenario fields, and override those of the named one.
 */
export function renderApp({ scenario: scenarioName, ...fields } = {}) {
  const scenario = { ...(scenarioName && getScenario(scenarioName)), ...fields };
  const services = createScenarioServices(scenario);
  runningServices.push(services);
  return runScenario(scenario, services, testingLibraryDriver);
}

/** Simulates a kill and a new launch on the same `services`. `fields` are scenario fields. */
export async function relaunchApp(services, fields = {}) {
  dropSubscriptions(services);
  await screen.unmountAsync();
  return runScenario(fields, services, testingLibraryDriver);
}

/** Swipes the top card `left` or `right`. Await the outcome with `findBy…` or `waitFor`. */
export async function swipeCard(direction) {
  await findElement('swipe-card');
  const sign = direction === 'left' ? -1 : 1;
  const movement = {
    translationX: sign * Dimensions.get('window').width * 0.6,
    velocityX: sign * SWIPE_VELOCITY,
  };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-gesture'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...movement },
      { state: State.END, ...movement },
    ]),
  );
}
