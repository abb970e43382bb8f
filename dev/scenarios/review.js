export const reviewScenarios = [];
