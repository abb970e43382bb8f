export const songListScenarios = [];
