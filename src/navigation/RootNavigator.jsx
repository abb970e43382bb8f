import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { AchievementNotice } from '../overlays/AchievementNotice';
import { RemoteOverlays } from '../overlays/RemoteOverlays';
import { AchievementsScreen } from '../screens/AchievementsScreen';
import { CommitResultScreen } from '../screens/CommitResultScreen';
import { CompanionsScreen } from '../screens/CompanionsScreen';
import { DuplicatesScreen } from '../screens/DuplicatesScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SongListScreen } from '../screens/SongListScreen';
import { SwipeScreen } from '../screens/SwipeScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { selectIsLoaded } from '../store/app/appSelectors';
import { useTheme } from '../theme';
import { renderWhenLoaded } from './LoadingGate';
import { TabNavigator } from './TabNavigator';
import { useReminderNavigation } from './useReminderNavigation';

const Stack = createNativeStackNavigator();

// The iOS back gesture would take the card's right swipe.
const SWIPE_OPTIONS = { gestureEnabled: false };

// A native modal would cover the snackbar and the screens that the Paywall links to.
const PAYWALL_OPTIONS = { animation: 'fade_from_bottom' };

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
}

export function RootNavigator({ initialState }) {
  const navigationRef = useReminderNavigation();
  const isLoaded = useSelector(selectIsLoaded);
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={renderWhenLoaded}>
          <Stack.Screen name="Swipe" component={SwipeScreen} options={SWIPE_OPTIONS} />
          <Stack.Screen name="SongList" component={SongListScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="CommitResult" component={CommitResultScreen} />
          <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Achievements" component={AchievementsScreen} />
          <Stack.Screen name="Companions" component={CompanionsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={PAYWALL_OPTIONS} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isLoaded && <AchievementNotice />}
      {isLoaded && <RemoteOverlays />}
    </NavigationContainer>
  );
}
