export const swipeScenarios = [];
