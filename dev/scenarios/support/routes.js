export function createTabRoute(screen) {
  return { name: 'Tabs', params: { screen } };
}

/** Returns the routes of the screen `name`, opened from Home. */
export function createStackRoutes(name, params) {
  return [{ name: 'Tabs' }, { name, params }];
}
