import { existsSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { MAIN_DIRECTORY, readXml } from './support/androidProject';
import { readFile, ROOT_DIRECTORY } from './support/repositoryFiles';

const [manifest] = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const components = [...application.activity, ...application.service];

const getName = element => element['android:name'];
const findComponent = name => components.find(component => getName(component) === name);

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(path.join(ROOT_DIRECTORY, manifestPath)))
    .flatMap(manifestPath => readXml(manifestPath).manifest[0]['uses-permission'] ?? []);
}

describe('permissions', () => {
  const declaredPermissions = manifest['uses-permission'];
  const removedNames = declaredPermissions
    .filter(permission => permission['tools:node'] === 'remove')
    .map(getName);

  test("requests only the expected permissions after merging the libraries' source manifests", () => {
    const mergedNames = [...declaredPermissions, ...listLibraryPermissions()]
      .map(getName)
      .filter(name => !removedNames.includes(name))
      .map(name => name.replace('android.permission.', ''));

    expect([...new Set(mergedNames)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'USE_BIOMETRIC',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('removes the exact alarm permission that notifee declares', () => {
    expect(removedNames).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  });

  test('requests READ_EXTERNAL_STORAGE only where READ_MEDIA_AUDIO does not exist', () => {
    expect(declaredPermissions).toContainEqual({
      'android:name': 'android.permission.READ_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '32',
    });
  });
});

describe('components', () => {
  const appClassNames = [application, ...components]
    .map(getName)
    .filter(name => name.startsWith('.'));

  test.each(appClassNames)('%s names a Kotlin class', className => {
    const source = readFile(
      `${MAIN_DIRECTORY}/java/app/tunesift${className.replaceAll('.', '/')}.kt`,
    );

    expect(source).toContain(`class ${className.split('.').pop()} `);
  });

  test('exports only MainActivity without a permission', () => {
    const unprotectedComponents = components.filter(
      component => component['android:exported'] !== 'false' && !component['android:permission'],
    );

    expect(unprotectedComponents.map(getName)).toEqual(['.MainActivity']);
  });

  test('requires a privileged permission to start SortOutActivity', () => {
    expect(findComponent('.remote.SortOutActivity')['android:permission']).toBe(
      'android.permission.MEDIA_CONTENT_CONTROL',
    );
  });

  test('overrides the export of the service that track-player declares', () => {
    const [libraryManifest] = readXml(
      'node_modules/react-native-track-player/android/src/main/AndroidManifest.xml',
    ).manifest;
    const serviceName = getName(libraryManifest.application[0].service[0]);

    expect(findComponent(serviceName)).toMatchObject({
      'android:exported': 'false',
      'tools:replace': 'android:exported',
    });
  });

  test('locks MainActivity to portrait', () => {
    expect(findComponent('.MainActivity')['android:screenOrientation']).toBe('portrait');
  });

  test('declares the query that makes speech engines visible', () => {
    const actions = manifest.queries[0].intent.flatMap(intent => intent.action);

    expect(actions.map(getName)).toContain('android.intent.action.TTS_SERVICE');
  });
});

describe('backup', () => {
  test('disables allowBackup', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes app data from %s', section => {
    const rulesPath = application['android:dataExtractionRules'].replace('@', 'res/');
    const [rules] = readXml(`${MAIN_DIRECTORY}/${rulesPath}.xml`)['data-extraction-rules'];

    const excludedDomains = rules[section][0].exclude.map(({ domain }) => domain);

    expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref']);
  });
});

describe('shortcuts', () => {
  const [shortcuts] = readXml(`${MAIN_DIRECTORY}/res/xml/shortcuts.xml`).shortcuts;
  const [capability] = shortcuts.capability;
  const [shortcut] = shortcuts.shortcut;

  test('starts SortOutActivity from the launcher shortcut', () => {
    expect(shortcut.intent[0]).toMatchObject({
      'android:targetPackage': 'app.tunesift',
      'android:targetClass': 'app.tunesift.remote.SortOutActivity',
    });
  });

  test('fulfills the App Action through the shortcut', () => {
    const [binding] = shortcut['capability-binding'];
    const [parameter] = capability['shortcut-fulfillment'][0].parameter;

    expect(binding).toMatchObject({
      'android:key': getName(capability),
      'parameter-binding': [{ 'android:key': getName(parameter) }],
    });
  });

  test('opens MainActivity for a feature that matches no shortcut', () => {
    const targetClasses = capability.intent.map(intent => intent['android:targetClass']);

    expect(targetClasses).toEqual(['app.tunesift.MainActivity']);
  });
});
