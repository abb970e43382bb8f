import { scenarios } from '../../dev/scenarios';
import { listAccessibilityProblems } from '../support/accessibilityProblems';
import { renderApp } from '../support/renderApp';

// Jest gives a whole file to one worker, so each shard has a test file.
const SHARD_COUNT = 3;

export function testScenarioShard(shardIndex) {
  const scenarioNames = scenarios
    .filter((scenario, index) => index % SHARD_COUNT === shardIndex)
    .map(scenario => scenario.name);

  // A render error fails the test too: React logs it, even when an error boundary catches it.
  test.each(scenarioNames)(
    'renders scenario %s with accessible controls and no console warning',
    async scenario => {
      await renderApp({ scenario });

      expect(listAccessibilityProblems()).toEqual([]);
    },
  );
}
