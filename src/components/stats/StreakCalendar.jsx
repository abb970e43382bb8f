import { range } from 'lodash-es';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatMonthTitle, formatWeekdayInitial } from '../../domain/formatting/formatDays';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { DAYS_PER_WEEK, getWeekStart } from '../../domain/stats/dayNumbers';
import { getCalendarMonth } from '../../domain/stats/getCalendarMonth';
import { selectTodayNumber } from '../../store/stats/statsSelectors';
import { FIXED_BAR_MAX_FONT_SCALE, spacing, useTheme } from '../../theme';
import { AppText } from '../ui';
import { PageControls } from './PageControls';

const CELL_SIZE = 32;
const CELL_TEXT_PROPS = { isTabular: true, maxFontSizeMultiplier: FIXED_BAR_MAX_FONT_SCALE };

const WEEKDAY_INITIALS = range(DAYS_PER_WEEK).map(index =>
  formatWeekdayInitial(getWeekStart(0) + index),
);

/** A band joins consecutive active days, so a streak reads as one shape. */
function DayCell({ day, previousDay, nextDay, todayNumber }) {
  const { colors } = useTheme();
  if (!day) {
    return <View style={styles.cell} />;
  }
  const { dayNumber, dayOfMonth, isActive } = day;
  const bandColor = { backgroundColor: colors.accentSoft };
  const inactiveColor = dayNumber > todayNumber ? 'textSecondary' : 'textPrimary';

  return (
    <View style={styles.cell}>
      {isActive && previousDay?.isActive && (
        <View style={[styles.band, styles.leftBand, bandColor]} />
      )}
      {isActive && nextDay?.isActive && <View style={[styles.band, styles.rightBand, bandColor]} />}
      <View
        style={[
          styles.marker,
          isActive && { backgroundColor: colors.accentStrong },
          dayNumber === todayNumber && [styles.today, { borderColor: colors.textPrimary }],
        ]}
      >
        <AppText
          variant={isActive ? 'bodyStrong' : 'body'}
          color={isActive ? 'onAccent' : inactiveColor}
          {...CELL_TEXT_PROPS}
        >
          {dayOfMonth}
        </AppText>
      </View>
    </View>
  );
}

export function StreakCalendar({ activeDays }) {
  const todayNumber = useSelector(selectTodayNumber);
  const [pageIndex, setPageIndex] = useState(0);
  const { firstDay, weeks, activeDaysOfMonth, hasEarlierPage } = getCalendarMonth({
    activeDays,
    todayNumber,
    pageIndex,
  });
  const title = formatMonthTitle(firstDay);

  return (
    <>
      <PageControls
        testIDPrefix="calendar"
        title={title}
        subtitle={formatCount(activeDaysOfMonth.length, 'active day')}
        unit="month"
        pageIndex={pageIndex}
        hasEarlierPage={hasEarlierPage}
        onChange={setPageIndex}
      />
      <View
        accessible
        role="img"
        aria-label={`Active days in ${title}: ${activeDaysOfMonth.join(', ') || 'none'}`}
        style={styles.grid}
        testID="streak-calendar"
      >
        <View style={styles.week}>
          {WEEKDAY_INITIALS.map((initial, index) => (
            <AppText
              key={index}
              variant="label"
              color="textSecondary"
              align="center"
              style={styles.weekday}
              {...CELL_TEXT_PROPS}
            >
              {initial}
            </AppText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, index) => (
              <DayCell
                key={index}
                day={day}
                previousDay={week[index - 1]}
                nextDay={week[index + 1]}
                todayNumber={todayNumber}
              />
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6, marginHorizontal: -spacing.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: { flex: 1, height: CELL_SIZE, alignItems: 'center' },
  band: { position: 'absolute', width: '50%', height: CELL_SIZE },
  leftBand: { left: 0 },
  rightBand: { right: 0 },
  marker: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_SIZE / 2,
  },
  today: { borderWidth: 2 },
});
