import { testScenarioShard } from './testScenarioShard';

testScenarioShard(1);
