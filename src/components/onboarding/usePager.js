import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAndroidBack } from '../../hooks/useAndroidBack';

/** Keeps `pageIndex` and a paging ScrollView in step. Android's back button goes back one page. */
export function usePager(pageWidth) {
  const scrollViewRef = useRef(null);
  // Set while `showPage` scrolls, so that the pages it passes do not become current.
  const targetIndexRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isMotionReduced = useReducedMotion();

  function showPage(index) {
    targetIndexRef.current = index;
    setPageIndex(index);
    scrollViewRef.current.scrollTo({ x: index * pageWidth, animated: !isMotionReduced });
  }

  useAndroidBack(pageIndex > 0, () => showPage(pageIndex - 1));

  function clearTarget() {
    targetIndexRef.current = null;
  }

  function handleScroll({ nativeEvent }) {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    if (targetIndexRef.current === null || targetIndexRef.current === visibleIndex) {
      clearTarget();
      setPageIndex(visibleIndex);
    }
  }

  const scrollViewProps = {
    ref: scrollViewRef,
    horizontal: true,
    pagingEnabled: true,
    bounces: false,
    showsHorizontalScrollIndicator: false,
    scrollEventThrottle: 16,
    onScroll: handleScroll,
    onScrollBeginDrag: clearTarget,
  };
  return { pageIndex, showPage, scrollViewProps };
}
