import { DeviceEventEmitter } from 'react-native';

/**
 * Returns the rows of a `describe.each`: a name and `setUp(options)`, which returns the `service`
 * under test and the `fake` whose switches control it.
 */
export function listImplementations({ createFake, installNativeModule, createAdapter }) {
  function setUpFake(options) {
    const fake = createFake(options);
    return { service: fake, fake };
  }

  function setUpAdapter(options) {
    DeviceEventEmitter.removeAllListeners();
    const fake = createFake(options);
    installNativeModule(fake);
    return { service: createAdapter(), fake };
  }

  return [
    ['fake', setUpFake],
    ['adapter', setUpAdapter],
  ];
}

/** Flattens `[methodName, parameters, codes]` rows to one row for each code. */
export function listErrorCases(rows) {
  return rows.flatMap(([methodName, parameters, codes]) =>
    codes.map(code => ({ methodName, parameters, code })),
  );
}
