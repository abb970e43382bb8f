import { testScenarioShard } from './testScenarioShard';

testScenarioShard(0);
