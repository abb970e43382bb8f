import { ACTIVITY_SERIES } from './chartSeries';

export const PLOT_HEIGHT = 132;

const VALUE_LABEL_CLEARANCE = 24;
const SEGMENT_GAP = 2;
const MIN_SEGMENT_HEIGHT = 3;
const EMPTY_BAR_HEIGHT = 2;

// Keeps a first day of two or three songs from filling the plot.
const MIN_SCALE_COUNT = 10;

function stackSegments(bar, heightPerSong) {
  if (bar.total === 0) {
    return [{ color: 'outline', y: PLOT_HEIGHT - EMPTY_BAR_HEIGHT, height: EMPTY_BAR_HEIGHT }];
  }
  let bottom = PLOT_HEIGHT;
  return ACTIVITY_SERIES.filter(({ name }) => bar[name] > 0).map(({ name, color }) => {
    const height = Math.max(MIN_SEGMENT_HEIGHT, bar[name] * heightPerSong - SEGMENT_GAP);
    const y = bottom - height;
    bottom = y - SEGMENT_GAP;
    return { color, y, height };
  });
}

/** Returns each bar's `segments` and `top`, in points from the top of the plot. */
export function layOutBars(bars) {
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...bars.map(bar => bar.total));
  const heightPerSong = (PLOT_HEIGHT - VALUE_LABEL_CLEARANCE) / scaleCount;
  return bars.map(bar => {
    const segments = stackSegments(bar, heightPerSong);
    return { segments, top: segments[segments.length - 1].y };
  });
}
