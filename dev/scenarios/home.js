export const homeScenarios = [{ name: 'home' }, { name: 'home-pro', isPro: true }];
