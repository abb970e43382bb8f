export const onboardingScenarios = [];
