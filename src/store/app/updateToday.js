import { getLocalDate, getNextMidnight } from '../../domain/localDate';
import { selectToday } from './appSelectors';
import { setToday } from './appSlice';

/** Reads the local date from the clock, and arranges to do so again at midnight. Returns it. */
export function updateToday() {
  return (dispatch, getState, { clock, tasks }) => {
    const currentTime = clock.getCurrentTime();
    const today = getLocalDate(currentTime);
    tasks.startTimer('midnight', getNextMidnight(currentTime) - currentTime, () =>
      dispatch(updateToday()),
    );
    if (today !== selectToday(getState())) {
      dispatch(setToday(today));
    }
    return today;
  };
}
