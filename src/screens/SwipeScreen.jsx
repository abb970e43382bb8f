import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SwipePlaceholder } from '../components/swipe/SwipePlaceholder';
import { SwipeSessionView } from '../components/swipe/SwipeSessionView';
import { useAsyncResult } from '../hooks/useAsyncResult';
import { startSwipeSession } from '../store/swipeSession/startSwipeSession';
import { selectSwipeSession } from '../store/swipeSession/swipeSessionSelectors';

const RESUMED = { status: 'started' };

/** With `params.source` it starts that source; without, it shows the stored session. */
export function SwipeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const source = route.params?.source;
  const session = useSelector(selectSwipeSession);
  const { value: start, isPending } = useAsyncResult(
    useCallback(
      async () => (source ? dispatch(startSwipeSession({ source })) : RESUMED),
      [dispatch, source],
    ),
  );
  const status = isPending ? 'loading' : start.status;

  useEffect(() => {
    if (status === 'proRequired') {
      const nextRoute = { name: 'Swipe', params: { source } };
      navigation.replace('Paywall', { feature: source.key, nextRoute });
    }
  }, [navigation, source, status]);

  if (status === 'started' && session) {
    return <SwipeSessionView key={session.id} session={session} />;
  }
  return (
    <SwipePlaceholder
      source={source}
      status={status === 'proRequired' ? 'loading' : status}
      onRetry={() => navigation.replace('Swipe', { source })}
    />
  );
}
