import { listFiles, readFile } from './support/repositoryFiles';
import { getTarget, readInfoPlist } from './support/xcodeProject';

const COMPANION_NAMES = ['TunesiftWatch', 'TunesiftMenuBar'];
const PACKAGE_SOURCES = 'ios/TunesiftRemoteKit/Sources';

function getBuildSettings(targetName) {
  return getTarget(targetName).getDefaultConfiguration().props.buildSettings;
}

function listBuildFiles(targetName, phaseType) {
  return getTarget(targetName)
    .props.buildPhases.filter(phase => phase.isa === phaseType)
    .flatMap(phase => phase.props.files);
}

test.each(['Tunesift', ...COMPANION_NAMES])('links the remote package into %s', targetName => {
  const productNames = listBuildFiles(targetName, 'PBXFrameworksBuildPhase').map(
    buildFile => buildFile.props.productRef?.props.productName,
  );

  expect(productNames).toContain('TunesiftRemoteKit');
});

test('imports only Foundation in the remote package', () => {
  const imports = listFiles(PACKAGE_SOURCES).flatMap(
    filePath => readFile(filePath).match(/^import .+/gm) ?? [],
  );

  expect(new Set(imports)).toEqual(new Set(['import Foundation']));
});

test.each(['Tunesift', 'TunesiftMenuBar'])('declares the Bonjour service in %s', targetName => {
  const pairingSource = readFile(`${PACKAGE_SOURCES}/TunesiftRemoteKit/Messages/Pairing.swift`);
  const [, serviceType] = pairingSource.match(/bonjourServiceType = "(.+)"/);

  expect(readInfoPlist(targetName)).toMatchObject({
    NSBonjourServices: [serviceType],
    NSLocalNetworkUsageDescription: expect.stringMatching(/\w/),
  });
});

test.each(COMPANION_NAMES)('has a shared scheme that runs %s', targetName => {
  const scheme = readFile(`ios/Tunesift.xcodeproj/xcshareddata/xcschemes/${targetName}.xcscheme`);
  const [, targetId] = scheme.match(/<LaunchAction[^]*?BlueprintIdentifier = "(\w+)"/);

  expect(targetId).toBe(getTarget(targetName).uuid);
});

describe('phone', () => {
  test('starts the remote channel at launch', () => {
    expect(readFile('ios/Tunesift/AppDelegate.swift')).toContain('RemoteChannel.shared.start()');
  });

  // Xcode fails the build for a phrase without the application name.
  test('names the app in every shortcut phrase', () => {
    const [, phraseList] = readFile('ios/Tunesift/Remote/SortOutSongIntent.swift').match(
      /phrases: \[([^\]]+)\]/,
    );
    const phrases = phraseList.match(/".+"/g);

    expect(phrases.filter(phrase => !phrase.includes('\\(.applicationName)'))).toEqual([]);
  });
});

describe('watch', () => {
  const phoneSettings = getBuildSettings('Tunesift');

  test('is embedded in the phone app', () => {
    const embeddedProductIds = listBuildFiles('Tunesift', 'PBXCopyFilesBuildPhase').map(
      buildFile => buildFile.props.fileRef.uuid,
    );

    expect(embeddedProductIds).toEqual([getTarget('TunesiftWatch').props.productReference.uuid]);
  });

  test('names the phone app as its companion', () => {
    expect(readInfoPlist('TunesiftWatch').WKCompanionAppBundleIdentifier).toBe(
      phoneSettings.PRODUCT_BUNDLE_IDENTIFIER,
    );
  });

  // The App Store rejects a watch app whose identifier prefix or version differs.
  test('shares the identifier prefix and version of the phone app', () => {
    expect(getBuildSettings('TunesiftWatch')).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: `${phoneSettings.PRODUCT_BUNDLE_IDENTIFIER}.watchkitapp`,
      MARKETING_VERSION: phoneSettings.MARKETING_VERSION,
      CURRENT_PROJECT_VERSION: phoneSettings.CURRENT_PROJECT_VERSION,
    });
  });
});

describe('Mac', () => {
  test('appears only in the menu bar', () => {
    expect(readInfoPlist('TunesiftMenuBar').LSUIElement).toBe(true);
  });

  test('is sandboxed, with a listening socket and no write access to the Music library', () => {
    const entitlements = getTarget('TunesiftMenuBar').getDefaultConfiguration().getEntitlements();

    expect(entitlements).toMatchObject({
      'com.apple.security.app-sandbox': true,
      'com.apple.security.network.server': true,
      'com.apple.security.scripting-targets': {
        'com.apple.Music': ['com.apple.Music.library.read', 'com.apple.Music.playback'],
      },
    });
  });
});
