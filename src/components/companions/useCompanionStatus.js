import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshCompanionStatus } from '../../store/remote/companionThunks';
import { selectCompanionStatus } from '../../store/remote/remoteSlice';

// The platform sends no event when a Mac connects or the watch app is installed.
const POLL_INTERVAL_MS = 2000;

/** Keeps the status current while the screen is focused. */
export function useCompanionStatus() {
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const refreshStatus = async () => setHasFailed(!(await dispatch(refreshCompanionStatus())));
      refreshStatus();
      const intervalId = setInterval(refreshStatus, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [dispatch]),
  );

  return { companionStatus: useSelector(selectCompanionStatus), hasFailed };
}
