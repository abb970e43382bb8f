import { scenarios } from '../../dev/scenarios';
import { listAccessibilityProblems } from '../support/accessibilityProblems';
import { renderApp } from '../support/renderApp';

const scenarioNames = scenarios.map(scenario => scenario.name);

test('has no two scenarios with the same name', () => {
  expect(scenarioNames).toEqual([...new Set(scenarioNames)]);
});

// A render error fails the test too: React logs it, even when an error boundary catches it.
test.each(scenarioNames)(
  'renders scenario %s with accessible controls and no console warning',
  async scenario => {
    await renderApp({ scenario });

    expect(listAccessibilityProblems()).toEqual([]);
  },
);
