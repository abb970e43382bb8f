import { Screen } from '../components/ui';

export function OnboardingScreen() {
  return <Screen />;
}
