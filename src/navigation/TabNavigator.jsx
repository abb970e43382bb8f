import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FloatingTabBar } from '../components/navigation';
import { AppHeader } from '../components/navigation/AppHeader';
import { BookmarksScreen } from '../screens/BookmarksScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { renderWhenLoaded } from './LoadingGate';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = props => <FloatingTabBar {...props} />;

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Group screenLayout={renderWhenLoaded}>
          <Tab.Screen name="Bookmarks" component={BookmarksScreen} />
          <Tab.Screen name="Stats" component={StatsScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Group>
      </Tab.Navigator>
      <AppHeader />
    </>
  );
}
