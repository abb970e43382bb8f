export const paywallScenarios = [];
