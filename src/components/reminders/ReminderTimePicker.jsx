import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { formatMinuteOfDay } from '../../domain/formatting/formatDays';
import { spacing } from '../../theme';
import { AppText, Chip, FadeInView, Icon, IconButton, ListItem } from '../ui';

const PRESETS = [
  { label: 'Morning', minuteOfDay: 8 * minutesInHour },
  { label: 'Noon', minuteOfDay: 12 * minutesInHour },
  { label: 'Evening', minuteOfDay: 18 * minutesInHour },
];

const STEPS = [
  { label: '1 hour', minuteCount: minutesInHour },
  { label: '5 minutes', minuteCount: 5 },
];

function Stepper({ label, minuteCount, onShift }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="outlined"
        icon="minus"
        label={`${label} earlier`}
        onPress={() => onShift(-minuteCount)}
      />
      <AppText aria-hidden variant="bodyStrong" align="center" style={styles.stepLabel}>
        {label}
      </AppText>
      <IconButton
        variant="outlined"
        icon="plus"
        label={`${label} later`}
        onPress={() => onShift(minuteCount)}
      />
    </View>
  );
}

export function ReminderTimePicker({ minuteOfDay, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);

  function shiftTime(minuteCount) {
    const shiftedMinuteOfDay = (minuteOfDay + minuteCount + minutesInDay) % minutesInDay;
    onChange(shiftedMinuteOfDay);
    AccessibilityInfo.announceForAccessibility(formatMinuteOfDay(shiftedMinuteOfDay));
  }

  return (
    <View>
      <ListItem
        icon="clock"
        title="Time"
        value={formatMinuteOfDay(minuteOfDay)}
        trailing={
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} color="textSecondary" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        testID="reminder-time"
      />
      {isExpanded && (
        <FadeInView style={styles.picker}>
          <View style={styles.options}>
            {PRESETS.map(preset => (
              <Chip
                key={preset.label}
                label={preset.label}
                isSelected={preset.minuteOfDay === minuteOfDay}
                onPress={() => onChange(preset.minuteOfDay)}
                style={styles.preset}
              />
            ))}
          </View>
          <View style={styles.options}>
            {STEPS.map(step => (
              <Stepper key={step.label} {...step} onShift={shiftTime} />
            ))}
          </View>
        </FadeInView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, paddingBottom: spacing.md },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  preset: { flexGrow: 1 },
  stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  stepLabel: { flexGrow: 1 },
});
