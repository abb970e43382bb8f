export const historyScenarios = [];
