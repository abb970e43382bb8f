import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { triggerHaptic } from '../../store/settings/settingsThunks';
import { selectIsLoved } from '../../store/songDetails/songDetailsSlice';
import { loveSong } from '../../store/songDetails/songDetailsThunks';
import { durationsMs, springs } from '../../theme';
import { IconButton, useSnackbar } from '../ui';

const PULSE_SCALE = 1.3;

const ERROR_MESSAGES = {
  unreachable: 'Couldn’t love this song. Check your connection.',
  not_in_catalog: 'Only songs from Apple Music can be loved.',
  not_in_library: 'This song is no longer in your library.',
};

export function LoveButton({ song }) {
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const isLoved = useSelector(state => selectIsLoved(state, song));
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  async function handlePress() {
    // Apple Music has no call that removes a favorite.
    if (isLoved) {
      showSnackbar({ message: 'Already loved. You can change that in your music app.' });
      return;
    }
    dispatch(triggerHaptic('success'));
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, { duration: durationsMs.press }),
        withSpring(1, springs.standard),
      ),
    );
    const errorCode = await dispatch(loveSong(song));
    if (errorCode && errorCode !== 'cancelled') {
      showSnackbar({ message: ERROR_MESSAGES[errorCode] ?? 'Couldn’t love this song.' });
    }
  }

  return (
    <Animated.View style={pulseStyle}>
      <IconButton
        icon={isLoved ? 'heartFilled' : 'heart'}
        iconSize={24}
        color="accentStrong"
        label={isLoved ? 'Loved' : 'Love'}
        onPress={handlePress}
        testID="love-button"
      />
    </Animated.View>
  );
}
