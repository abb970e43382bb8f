export const duplicatesScenarios = [];
