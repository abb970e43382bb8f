import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { Screen, ScreenHeader } from '../ui';

/** A stack screen with a back button above scrolling content. */
export function ScrollPage({ contentStyle, children, testID }) {
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxxl;

  return (
    <Screen edges={['top']} testID={testID}>
      <ScreenHeader onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={[styles.content, contentStyle, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
});
