export const bookmarksScenarios = [];
