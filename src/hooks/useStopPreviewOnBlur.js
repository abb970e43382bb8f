import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { stopPreview } from '../store/preview/previewThunks';

export function useStopPreviewOnBlur() {
  const dispatch = useDispatch();
  useFocusEffect(useCallback(() => () => dispatch(stopPreview()), [dispatch]));
}
