const UNTRANSPILED_PACKAGES =
  'react-native.*|@react-native.*|@react-navigation|@shopify|@gorhom|@notifee|lodash-es|immer|react-redux';

module.exports = {
  preset: 'react-native',
  testMatch: ['**/test/**/*.test.{js,jsx}'],
  transform: { '\\.(js|jsx|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES})/)`],
};
