import appConfig from '../../app.json';
import { PRODUCT_IDS } from '../../src/services/createBilling';
import { listFiles, readFile } from './support/repositoryFiles';
import { readInfoPlist } from './support/xcodeProject';

// Only a constant is read from the billing adapter, and React Native cannot load without its preset.
jest.mock('react-native', () => ({}));

const SCHEME_DIRECTORY = 'ios/Tunesift.xcodeproj/xcshareddata/xcschemes';
const ASSET_CATALOG = 'ios/Tunesift/Images.xcassets';

const infoPlist = readInfoPlist('Tunesift');

test('mounts the component that JavaScript registers', () => {
  expect(readFile('ios/Tunesift/ReactNativeHost.swift')).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
});

test('names a scene delegate class that exists', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = configuration.UISceneDelegateClassName.split('.').pop();

  expect(readFile('ios/Tunesift/SceneDelegate.swift')).toContain(`class ${className}:`);
});

test.each([
  ['RCTContentDidAppearNotification', 'RCTRootView.m'],
  ['RCTUserInterfaceStyleDidChangeNotification', 'RCTConstants.m'],
  ['traitCollection', 'RCTConstants.m'],
])('the scene delegate uses the string %s that React Native defines in %s', (value, fileName) => {
  expect(readFile('ios/Tunesift/SceneDelegate.swift')).toContain(`"${value}"`);
  expect(readFile(`node_modules/react-native/React/Base/${fileName}`)).toContain(`= @"${value}"`);
});

test('declares the usage description that music library access requires', () => {
  expect(infoPlist.NSAppleMusicUsageDescription).toMatch(/\w/);
});

test('registers the tunesift URL scheme', () => {
  expect(infoPlist.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toEqual(['tunesift']);
});

test('names launch screen assets that exist', () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;

  expect(listFiles(ASSET_CATALOG)).toEqual(
    expect.arrayContaining([
      `${ASSET_CATALOG}/${UIColorName}.colorset/Contents.json`,
      `${ASSET_CATALOG}/${UIImageName}.imageset/Contents.json`,
    ]),
  );
});

test('builds the demo scheme only in Debug', () => {
  const scheme = readFile(`${SCHEME_DIRECTORY}/Tunesift Demo.xcscheme`);

  expect(new Set(scheme.match(/buildConfiguration = "\w+"/g))).toEqual(
    new Set(['buildConfiguration = "Debug"']),
  );
});

test('keeps the dev entry out of the main scheme', () => {
  expect(readFile(`${SCHEME_DIRECTORY}/Tunesift.xcscheme`)).not.toContain('dev/index');
});

test('offers the product ids of the billing service in the StoreKit configuration', () => {
  const { subscriptionGroups } = JSON.parse(readFile('ios/Tunesift/Billing/Products.storekit'));

  expect(subscriptionGroups[0].subscriptions.map(({ productID }) => productID)).toEqual(
    PRODUCT_IDS,
  );
});
