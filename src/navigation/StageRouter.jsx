import { useSelector } from 'react-redux';
import { FirstLoadScreen } from '../screens/FirstLoadScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PermissionScreen } from '../screens/PermissionScreen';
import { StorageErrorScreen } from '../screens/StorageErrorScreen';
import { selectAppStage } from '../store/app/appSelectors';
import { RootNavigator } from './RootNavigator';

const SCREENS_BY_STAGE = {
  starting: LaunchScreen,
  storageError: StorageErrorScreen,
  onboarding: OnboardingScreen,
  permission: PermissionScreen,
  firstLoad: FirstLoadScreen,
};

/** Shows the navigator only with access and a library. `LoadingGate` covers the time that it loads. */
export function StageRouter({ initialNavigationState }) {
  const StageScreen = SCREENS_BY_STAGE[useSelector(selectAppStage)];
  return StageScreen ? <StageScreen /> : <RootNavigator initialState={initialNavigationState} />;
}
