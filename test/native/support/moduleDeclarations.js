import { listFiles, readFile } from './repositoryFiles';
import { findChildren, findNodes, parseFile } from './syntaxTree';

// `signatures` are sorted `name/argumentCount` strings. The count is what JavaScript passes,
// so it excludes the promise parameters.

const EVENT_EMITTER_METHOD_NAMES = ['addListener', 'removeListeners'];

const OBJECTIVE_C_TYPES_BY_SWIFT_TYPE = {
  Bool: 'BOOL',
  Double: 'double',
  Int: 'NSInteger',
  String: 'NSString',
  '[String]': 'NSArray',
  '[String: Any]': 'NSDictionary',
  '[String: String]': 'NSDictionary',
};

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function formatSignatures(methods) {
  const signatures = methods.map(({ name, parameters }) => {
    const argumentCount = parameters.filter(({ type }) => !type?.includes('Promise')).length;
    return `${name}/${argumentCount}`;
  });
  return [...new Set(signatures)].sort();
}

/** Returns selectors with their types, such as `love:(NSString) resolve:(RCTPromiseResolveBlock)`. */
function formatSelectors(methods) {
  return methods
    .map(({ name, parameters }) =>
      parameters.map(({ label, type }, index) => `${index === 0 ? name : label}:(${type})`),
    )
    .map(parts => parts.join(' '))
    .sort();
}

function findDeclaringFile(pathspec, pattern) {
  const filePaths = listFiles(pathspec).filter(filePath => pattern.test(readFile(filePath)));
  if (filePaths.length !== 1) {
    throw new Error(`Expected one ${pathspec} file to match ${pattern}, found ${filePaths.length}`);
  }
  return filePaths[0];
}

function findAnnotatedFunctions(filePath, annotationPattern) {
  return findNodes(parseFile(filePath), 'function_declaration').filter(declaration =>
    findChildren(declaration, 'modifiers').some(node => annotationPattern.test(node.text())),
  );
}

export function listJavaScriptModuleNames() {
  const moduleNames = listFiles('src/services/*.js').flatMap(filePath =>
    listMatches(readFile(filePath), /const \{ (\w+) \} = NativeModules/g),
  );
  return [...new Set(moduleNames)].sort();
}

export function readJavaScriptUsage(moduleName) {
  const filePath = findDeclaringFile('src/services/*.js', new RegExp(`\\{ ${moduleName} \\} =`));
  const methods = parseFile(filePath)
    .findAll(`${moduleName}.$METHOD($$$ARGUMENTS)`)
    .map(call => ({
      name: call.getMatch('METHOD').text(),
      parameters: call.getMultipleMatches('ARGUMENTS').filter(node => node.isNamed()),
    }));
  return {
    signatures: formatSignatures(methods),
    eventNames: listMatches(readFile(filePath), /\.addListener\(\s*'(\w+)'/g),
  };
}

export function readObjectiveCModule(moduleName) {
  const source = readFile(
    findDeclaringFile('ios/*.m', new RegExp(`RCT_EXTERN_MODULE\\(${moduleName},`)),
  );
  const methods = source
    .split('RCT_EXTERN_METHOD(')
    .slice(1)
    .map(declaration => {
      const parts = [...declaration.matchAll(/(\w+)\s*:\s*\((?:nonnull |nullable )?(\w+)[^)]*\)/g)];
      return { name: parts[0][1], parameters: parts.map(([, label, type]) => ({ label, type })) };
    });
  return { signatures: formatSignatures(methods), selectors: formatSelectors(methods) };
}

function readSwiftParameter(parameter) {
  const [, label, swiftType] = parameter.text().match(/^(\w+)[^:]*:\s*(?:@escaping )?(.+)$/);
  return { label, type: OBJECTIVE_C_TYPES_BY_SWIFT_TYPE[swiftType] ?? swiftType };
}

function readSwiftMethod(declaration) {
  const name = declaration.field('name').text();
  const parameters = findChildren(declaration, 'parameter').map(readSwiftParameter);
  const firstLabel = parameters[0]?.label ?? '_';
  // Swift appends a first argument label to the selector's name.
  return { name: firstLabel === '_' ? name : `${name}With_${firstLabel}`, parameters };
}

export function readSwiftModule(moduleName) {
  const filePath = findDeclaringFile('ios/*.swift', new RegExp(`@objc\\(${moduleName}\\)`));
  const methods = findAnnotatedFunctions(filePath, /^@objc$/).map(readSwiftMethod);
  const [eventList] = listMatches(readFile(filePath), /supportedEvents\(\).*\{([^}]*)\}/g);
  return {
    selectors: formatSelectors(methods),
    eventNames: listMatches(eventList, /"(\w+)"/g),
  };
}

function readKotlinMethod(declaration) {
  return {
    name: findChildren(declaration, 'simple_identifier')[0].text(),
    parameters: findChildren(declaration, 'function_value_parameters')
      .flatMap(parameterList => findChildren(parameterList, 'parameter'))
      .map(parameter => ({ type: parameter.text().split(':')[1] })),
    hasBlockBody: findChildren(declaration, 'function_body')[0].text().startsWith('{'),
  };
}

export function readKotlinModule(moduleName) {
  const filePath = findDeclaringFile('android/*.kt', new RegExp(`= "${moduleName}"`));
  const methods = findAnnotatedFunctions(filePath, /@ReactMethod/).map(readKotlinMethod);
  return {
    signatures: formatSignatures(
      methods.filter(({ name }) => !EVENT_EMITTER_METHOD_NAMES.includes(name)),
    ),
    expressionBodyNames: methods.filter(method => !method.hasBlockBody).map(({ name }) => name),
    eventNames: listMatches(readFile(filePath), /emitDeviceEvent\("(\w+)"/g),
  };
}
