export const remoteScenarios = [];
