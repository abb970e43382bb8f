import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Screen, Spinner } from '../components/ui';
import { selectIsLoaded } from '../store/app/appSelectors';
import { spacing } from '../theme';

function LoadingGate({ children }) {
  if (useSelector(selectIsLoaded)) {
    return children;
  }
  return (
    <Screen style={styles.screen} testID="loading-screen">
      <Spinner size={32} />
      <AppText color="textSecondary">Opening your library…</AppText>
    </Screen>
  );
}

/** A `screenLayout`. Home opens before the songs and decisions have loaded; other screens wait. */
export const renderWhenLoaded = ({ children }) => <LoadingGate>{children}</LoadingGate>;

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
