const UNTRANSPILED_PACKAGES =
  'react-native.*|@react-native.*|@react-navigation|@shopify|@gorhom|@notifee|lodash-es|immer|react-redux';

// These tests import nothing from React Native, so they skip its setup.
const LOGIC_TEST_PATTERN = 'test/(faults|native|unit/(domain|storage|store|dev))/.*\\.test\\.js$';

const baseProject = {
  transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES})/)`],
};

function createPlatformProject(platform, testSelection) {
  return {
    ...baseProject,
    ...testSelection,
    displayName: platform,
    preset: 'react-native',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpRendering.js'],
  };
}

module.exports = {
  // A file's first rendered test also transforms and loads the libraries.
  testTimeout: 120_000,
  projects: [
    { ...baseProject, displayName: 'logic', testRegex: LOGIC_TEST_PATTERN },
    createPlatformProject('ios', {
      testRegex: 'test/.*\\.test\\.jsx?$',
      testPathIgnorePatterns: ['/node_modules/', LOGIC_TEST_PATTERN],
    }),
    createPlatformProject('android', { testRegex: 'test/scenarios/.*\\.test\\.jsx?$' }),
  ],
};
