import { Easing } from 'react-native-reanimated';

export const durationsMs = {
  press: 120,
  fast: 200,
  enter: 380,
  progress: 500,
  count: 700,
};

export const easings = {
  standard: Easing.bezier(0.2, 0.7, 0.2, 1),
};

export const springs = {
  standard: { mass: 1, stiffness: 300, damping: 26 },
  sheet: { mass: 1, stiffness: 280, damping: 32, overshootClamping: true },
};

export const pressScales = { control: 0.94, surface: 0.98 };

export const ENTER_TRANSLATE_Y = 14;
