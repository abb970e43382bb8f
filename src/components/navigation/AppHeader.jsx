import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { ALL_SONGS_SOURCE } from '../../domain/library/songSources';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectRemainingActionCount, selectStreak } from '../../store/usage/usageSelectors';
import { FIXED_BAR_MAX_FONT_SCALE } from '../../theme';
import { Chip, IconButton } from '../ui';
import { FloatingHeader } from './FloatingHeader';

export function AppHeader() {
  const navigation = useNavigation();
  const streakDayCount = useFocusedSelector(state => selectStreak(state).current);
  const remainingActionCount = useFocusedSelector(selectRemainingActionCount);
  const isUnlimited = remainingActionCount === Infinity;

  return (
    <FloatingHeader>
      <Chip
        icon="flame"
        iconColor={streakDayCount > 0 ? 'accent' : 'textSecondary'}
        label={String(streakDayCount)}
        aria-label={`Streak: ${formatCount(streakDayCount, 'day')}`}
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })}
        testID="streak-count"
      />
      <Chip
        isSelected
        label={isUnlimited ? 'Pro' : `${remainingActionCount} left`}
        aria-label={
          isUnlimited
            ? 'Pro: no daily limit'
            : `${formatCount(remainingActionCount, 'action')} left today`
        }
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        onPress={() =>
          navigation.navigate(
            'Paywall',
            remainingActionCount === 0 ? { feature: 'dailyLimit' } : {},
          )
        }
        testID="remaining-actions"
      />
      <IconButton
        variant="outlined"
        icon="search"
        label="Search songs"
        onPress={() =>
          navigation.navigate('SongList', { source: ALL_SONGS_SOURCE, focusesSearch: true })
        }
        testID="search-button"
      />
    </FloatingHeader>
  );
}
