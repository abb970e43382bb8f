export const statsScenarios = [];
