import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { HistorySkeleton } from '../../../src/components/history/HistorySkeleton';
import { ActivityCard } from '../../../src/components/stats/ActivityCard';
import { BreakdownCard } from '../../../src/components/stats/BreakdownCard';
import { Screen, ScreenTitle } from '../../../src/components/ui';
import { selectSettings } from '../../../src/store/settings/settingsSlice';
import { spacing, ThemeProvider } from '../../../src/theme';

// These placeholders last for one computation, which no fake can suspend, so they render alone.

function ThemedScreen({ style, children }) {
  const { themeName } = useSelector(selectSettings);
  return (
    <ThemeProvider themeName={themeName}>
      <Screen style={style}>{children}</Screen>
    </ThemeProvider>
  );
}

function PlaceholderPage({ store, ...screenProps }) {
  return (
    <SafeAreaProvider>
      <Provider store={store}>
        <ThemedScreen {...screenProps} />
      </Provider>
    </SafeAreaProvider>
  );
}

export function StatsPlaceholderPage({ store }) {
  return (
    <PlaceholderPage store={store} style={styles.cards}>
      <ScreenTitle title="Your progress" />
      <ActivityCard range={{ period: 'day', pageIndex: 0 }} onRangeChange={() => {}} />
      <BreakdownCard title="By genre" />
    </PlaceholderPage>
  );
}

export function HistoryPlaceholderPage({ store }) {
  return (
    <PlaceholderPage store={store}>
      <ScreenTitle title="History" style={styles.title} />
      <HistorySkeleton />
    </PlaceholderPage>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.screen },
  title: { paddingHorizontal: spacing.screen },
});
