import { scenarios } from '../../dev/scenarios';

test('has no two scenarios with the same name', () => {
  const scenarioNames = scenarios.map(scenario => scenario.name);

  expect(scenarioNames).toEqual([...new Set(scenarioNames)]);
});
