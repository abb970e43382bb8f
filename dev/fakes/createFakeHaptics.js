export function createFakeHaptics() {
  const feedbackKinds = [];
  return {
    triggerFeedback(kind) {
      feedbackKinds.push(kind);
    },

    getTriggeredFeedback: () => feedbackKinds.slice(),
  };
}
