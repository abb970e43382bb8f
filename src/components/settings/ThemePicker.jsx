import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../../store/settings/settingsSlice';
import { updateSettings } from '../../store/settings/settingsThunks';
import { radii, spacing, useColor } from '../../theme';
import { AppText, Icon, ListGroup, PressableScale } from '../ui';
import { ThemeSwatch } from './ThemeSwatch';

const THEME_LABELS = { system: 'Auto', light: 'Light', dark: 'Dark', rose: 'Rose' };

function ThemeOption({ themeName, isSelected, onPress }) {
  const borderColor = useColor(isSelected ? 'accent' : 'border');
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
      testID={`theme-${themeName}`}
    >
      <View style={[styles.outline, { borderColor }]}>
        <ThemeSwatch themeName={themeName} />
      </View>
      <View style={styles.label}>
        {isSelected && <Icon name="check" size={13} strokeWidth={2.4} color="accentStrong" />}
        <AppText variant="caption" color={isSelected ? 'accentStrong' : 'textSecondary'}>
          {THEME_LABELS[themeName]}
        </AppText>
      </View>
    </PressableScale>
  );
}

export function ThemePicker() {
  const dispatch = useDispatch();
  const selectedThemeName = useSelector(state => selectSettings(state).themeName);

  return (
    <ListGroup title="Theme">
      <View role="radiogroup" aria-label="Theme" style={styles.options}>
        {Object.keys(THEME_LABELS).map(themeName => (
          <ThemeOption
            key={themeName}
            themeName={themeName}
            isSelected={themeName === selectedThemeName}
            onPress={() => dispatch(updateSettings({ themeName }))}
          />
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  option: { flex: 1, gap: 6 },
  outline: { padding: 2, borderWidth: 2, borderRadius: radii.artwork },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
