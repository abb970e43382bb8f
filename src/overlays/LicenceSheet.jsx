import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui';
import { spacing } from '../theme';
import { Sheet } from './Sheet';

export function LicenceSheet({ entry, isVisible, onClose }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={entry.name} testID="licence-sheet">
      <View style={styles.paragraphs}>
        {entry.paragraphs.map((paragraph, index) => (
          <AppText key={index} color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md },
});
