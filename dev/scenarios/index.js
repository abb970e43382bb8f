import { achievementsScenarios } from './achievements';
import { bookmarksScenarios } from './bookmarks';
import { duplicatesScenarios } from './duplicates';
import { historyScenarios } from './history';
import { homeScenarios } from './home';
import { onboardingScenarios } from './onboarding';
import { paywallScenarios } from './paywall';
import { remindersScenarios } from './reminders';
import { remoteScenarios } from './remote';
import { reviewScenarios } from './review';
import { settingsScenarios } from './settings';
import { songListScenarios } from './songList';
import { statsScenarios } from './stats';
import { swipeScenarios } from './swipe';

export const scenarios = [
  ...onboardingScenarios,
  ...homeScenarios,
  ...swipeScenarios,
  ...reviewScenarios,
  ...songListScenarios,
  ...bookmarksScenarios,
  ...paywallScenarios,
  ...settingsScenarios,
  ...duplicatesScenarios,
  ...statsScenarios,
  ...achievementsScenarios,
  ...remindersScenarios,
  ...historyScenarios,
  ...remoteScenarios,
];

export function getScenario(name) {
  const scenario = scenarios.find(candidate => candidate.name === name);
  if (!scenario) {
    throw new Error(`Unknown scenario: name=${name}`);
  }
  return scenario;
}
