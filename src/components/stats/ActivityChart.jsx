import { Canvas, Group, RoundedRect } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatDayOfMonth,
  formatDayRange,
  formatMonthName,
  formatWeekdayInitial,
} from '../../domain/formatting/formatDays';
import { formatDecisionCounts } from '../../domain/formatting/formatDecisionCounts';
import { spacing, useTheme } from '../../theme';
import { AppText, PressableScale } from '../ui';
import { layOutBars, PLOT_HEIGHT } from './layOutBars';

const BAR_WIDTH_RATIO = 0.64;
const BAR_RADIUS = 5;
const UNSELECTED_OPACITY = 0.35;

// The columns cannot grow with the font scale. The readout above the chart shows the same values.
const LABEL_PROPS = {
  variant: 'caption',
  align: 'center',
  isTabular: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.15,
};

function formatBarTotal(total) {
  return total < 1000 ? String(total) : `${(total / 1000).toFixed(total < 9950 ? 1 : 0)}k`;
}

function getAxisLabels({ firstDay, lastDay }, previousBar) {
  if (firstDay === lastDay) {
    return [formatWeekdayInitial(firstDay), formatDayOfMonth(firstDay)];
  }
  const monthName = formatMonthName(firstDay);
  const startsMonth = !previousBar || formatMonthName(previousBar.firstDay) !== monthName;
  return [formatDayOfMonth(firstDay), startsMonth ? monthName : ' '];
}

function BarCanvas({ layouts, width, selectedIndex }) {
  const { colors } = useTheme();
  const columnWidth = width / layouts.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  return (
    <View aria-hidden style={styles.canvasFrame}>
      <Canvas style={{ width, height: PLOT_HEIGHT }}>
        {layouts.map(({ segments }, index) => (
          <Group key={index} opacity={[-1, index].includes(selectedIndex) ? 1 : UNSELECTED_OPACITY}>
            {segments.map(({ color, y, height }) => (
              <RoundedRect
                key={color}
                x={index * columnWidth + (columnWidth - barWidth) / 2}
                y={y}
                width={barWidth}
                height={height}
                r={BAR_RADIUS}
                color={colors[color]}
              />
            ))}
          </Group>
        ))}
      </Canvas>
    </View>
  );
}

/** Each column is a button whose label is the text equivalent of its bar. */
export function ActivityChart({ bars, selectedBar, todayNumber, emptyMessage, onBarPress }) {
  const [width, setWidth] = useState(0);
  const layouts = layOutBars(bars);

  return (
    <View style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <BarCanvas layouts={layouts} width={width} selectedIndex={bars.indexOf(selectedBar)} />
      )}
      {bars.every(bar => bar.total === 0) && (
        <AppText
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.emptyMessage}
        >
          {emptyMessage}
        </AppText>
      )}
      {bars.map((bar, index) => {
        const isSelected = bar === selectedBar;
        const isCurrent = bar.firstDay <= todayNumber && todayNumber <= bar.lastDay;
        const [upperLabel, lowerLabel] = getAxisLabels(bar, bars[index - 1]);
        return (
          <PressableScale
            key={bar.firstDay}
            aria-label={`${formatDayRange(bar, todayNumber)}: ${formatDecisionCounts(bar)}`}
            aria-selected={isSelected}
            pressedScale={1}
            onPress={() => onBarPress(bar)}
            style={styles.column}
            testID={`activity-bar-${index}`}
          >
            <View style={[styles.plot, { paddingBottom: PLOT_HEIGHT - layouts[index].top + 2 }]}>
              <AppText {...LABEL_PROPS} color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {formatBarTotal(bar.total)}
              </AppText>
            </View>
            <AppText
              {...LABEL_PROPS}
              variant="bodyStrong"
              color={isCurrent ? 'accentStrong' : 'textPrimary'}
            >
              {upperLabel}
            </AppText>
            <AppText {...LABEL_PROPS} color={isCurrent ? 'accentStrong' : 'textSecondary'}>
              {lowerLabel}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  canvasFrame: { position: 'absolute', pointerEvents: 'none' },
  emptyMessage: { position: 'absolute', top: PLOT_HEIGHT / 3, left: 0, right: 0 },
  column: { flex: 1 },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', marginBottom: 6 },
});
