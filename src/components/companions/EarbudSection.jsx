import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../store/settings/settingsSlice';
import { spacing } from '../../theme';
import { SwitchItem } from '../settings/SwitchItem';
import { ListGroup, SectionHeader } from '../ui';

function describeControls({ isEarbudSortingEnabled, autoPreview }) {
  if (!isEarbudSortingEnabled) {
    return 'While this is off, next track skips the card. Play and pause always control the preview.';
  }
  return autoPreview
    ? 'Start swiping, then pocket your phone. Your choices wait in Review as usual.'
    : 'This works while a preview plays, so turn on automatic previews in Settings too.';
}

export function EarbudSection() {
  const footer = useSelector(state => describeControls(selectSettings(state)));

  return (
    <View style={styles.section} testID="earbud-section">
      <SectionHeader title="Earbuds and car" />
      <ListGroup footer={footer}>
        <SwitchItem
          settingName="isEarbudSortingEnabled"
          icon="headphones"
          title="Sort with track buttons"
          subtitle="Next keeps. Previous sorts out."
          testID="earbud-sorting-switch"
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
