import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPE_BY_KIND = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export function createHaptics() {
  return { triggerFeedback: kind => trigger(FEEDBACK_TYPE_BY_KIND[kind]) };
}
