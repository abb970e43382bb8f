import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, RadioItem } from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { DEFAULT_SETTINGS, selectSettings } from '../store/settings/settingsSlice';
import { updateSettings } from '../store/settings/settingsThunks';
import { spacing } from '../theme';
import { Sheet } from './Sheet';

const MONTH_COUNTS = [3, 6, 12, 18, 24, 36];

export function ForgottenMonthsSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const selectedMonthCount = useSelector(state => selectSettings(state).forgottenMonths);

  function saveMonthCount(forgottenMonths) {
    dispatch(updateSettings({ forgottenMonths }));
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Forgotten songs" testID="forgotten-sheet">
      <AppText color="textSecondary">
        The Forgotten filter finds songs that you haven’t played for this long.
      </AppText>
      <View role="radiogroup" aria-label="Time since the last play" style={styles.options}>
        {MONTH_COUNTS.map(monthCount => (
          <RadioItem
            key={monthCount}
            isSelected={monthCount === selectedMonthCount}
            title={formatCount(monthCount, 'month')}
            value={monthCount === DEFAULT_SETTINGS.forgottenMonths ? 'Default' : undefined}
            onPress={() => saveMonthCount(monthCount)}
            style={styles.option}
            testID={`forgotten-months-${monthCount}`}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: spacing.sm },
  option: { minHeight: 48 },
});
