import { createCodedError } from '../../src/domain/createCodedError';

export function createFakeError(code) {
  return createCodedError(`Fake service call failed: code=${code}`, code);
}
