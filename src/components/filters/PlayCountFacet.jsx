import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPlayCountRangeLabel } from '../../domain/filters/filterLabels';
import {
  getStepIndex,
  LAST_STEP_INDEX,
  moveRangeMaximum,
  moveRangeMinimum,
} from '../../domain/filters/playCountRange';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout, spacing, useTheme } from '../../theme';
import { AppText, SectionHeader } from '../ui';

function PlayCountSlider({ title, label, playCount, onStepChange, testID }) {
  const { colors } = useTheme();
  const stepIndex = getStepIndex(playCount);
  // `value` is held during a drag, because a late update would move the thumb.
  const [dragStartIndex, setDragStartIndex] = useState(null);
  return (
    <View style={styles.row}>
      <AppText aria-hidden color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{
          text: playCount === null ? 'No limit' : formatCount(playCount, 'play'),
        }}
        value={dragStartIndex ?? stepIndex}
        maximumValue={LAST_STEP_INDEX}
        step={1}
        tapToSeek
        onValueChange={value => onStepChange(Math.round(value))}
        onSlidingStart={() => setDragStartIndex(stepIndex)}
        onSlidingComplete={() => setDragStartIndex(null)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
        testID={testID}
      />
      <AppText aria-hidden color="textSecondary" align="right" isTabular style={styles.title}>
        {playCount ?? '100+'}
      </AppText>
    </View>
  );
}

export function PlayCountFacet({ filter, onChange }) {
  useAnnouncement(getPlayCountRangeLabel(filter), { announcesOnMount: false });

  return (
    <View testID="play-count-facet">
      <SectionHeader title="Play count" variant="label">
        <AppText variant="bodyStrong" isTabular>
          {getPlayCountRangeLabel(filter)}
        </AppText>
      </SectionHeader>
      <PlayCountSlider
        title="From"
        label="Fewest plays"
        playCount={filter.minPlayCount}
        onStepChange={stepIndex => onChange(moveRangeMinimum(filter, stepIndex))}
        testID="min-play-count-slider"
      />
      <PlayCountSlider
        title="To"
        label="Most plays"
        playCount={filter.maxPlayCount}
        onStepChange={stepIndex => onChange(moveRangeMaximum(filter, stepIndex))}
        testID="max-play-count-slider"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { minWidth: 36 },
  slider: { flex: 1, height: layout.minTouchTarget },
});
