import { testScenarioShard } from './testScenarioShard';

testScenarioShard(2);
