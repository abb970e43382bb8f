import {
  listJavaScriptModuleNames,
  readJavaScriptUsage,
  readKotlinModule,
  readObjectiveCModule,
  readSwiftModule,
} from './support/moduleDeclarations';

// No compiler compares the two sides of a bridge module: a mismatch fails only at run time.
const MODULES = [
  { moduleName: 'TunesiftBilling', platforms: ['ios', 'android'] },
  { moduleName: 'TunesiftMusicLibrary', platforms: ['ios', 'android'] },
  { moduleName: 'TunesiftRemoteChannel', platforms: ['ios', 'android'] },
];

function listModules(platform) {
  return MODULES.filter(({ platforms }) => platforms.includes(platform));
}

test('has a row for every native module that src/services uses', () => {
  expect(MODULES.map(({ moduleName }) => moduleName)).toEqual(listJavaScriptModuleNames());
});

describe.each(listModules('ios'))('$moduleName on iOS', ({ moduleName }) => {
  test('exports the methods and argument counts that JavaScript calls', () => {
    expect(readObjectiveCModule(moduleName).signatures).toEqual(
      readJavaScriptUsage(moduleName).signatures,
    );
  });

  test('implements each exported selector in Swift with the same types', () => {
    expect(readSwiftModule(moduleName).selectors).toEqual(
      readObjectiveCModule(moduleName).selectors,
    );
  });

  test('supports the events that JavaScript listens to', () => {
    expect(readSwiftModule(moduleName).eventNames).toEqual(
      readJavaScriptUsage(moduleName).eventNames,
    );
  });
});

describe.each(listModules('android'))('$moduleName on Android', ({ moduleName }) => {
  test('exports the methods and argument counts that JavaScript calls', () => {
    expect(readKotlinModule(moduleName).signatures).toEqual(
      readJavaScriptUsage(moduleName).signatures,
    );
  });

  // React Native throws at startup for an asynchronous method that returns a value.
  test('exports no method with an expression body', () => {
    expect(readKotlinModule(moduleName).expressionBodyNames).toEqual([]);
  });

  test('emits the events that JavaScript listens to', () => {
    expect(readKotlinModule(moduleName).eventNames).toEqual(
      readJavaScriptUsage(moduleName).eventNames,
    );
  });
});
