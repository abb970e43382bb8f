import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsLibraryOffline } from '../../store/app/appSelectors';
import { scanForDuplicates, stopScan } from '../../store/duplicates/scanForDuplicates';
import { selectLibrary } from '../../store/library/librarySelectors';

/** Scans while the calling component is mounted, and again when the songs or the network change. */
export function useDuplicateScan() {
  const dispatch = useDispatch();
  const songs = useSelector(state => selectLibrary(state).songs);
  const isOffline = useSelector(selectIsLibraryOffline);

  useEffect(() => {
    dispatch(scanForDuplicates());
  }, [dispatch, songs, isOffline]);

  useEffect(
    () => () => {
      dispatch(stopScan());
    },
    [dispatch],
  );
}
