export const settingsScenarios = [];
