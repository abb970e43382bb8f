import { createCodedError } from '../domain/createCodedError';

/** `parameters` appear in the message, so they hold ids and counts, never song data or keys. */
export function createServiceError(methodName, parameters, code) {
  const details = Object.entries({ ...parameters, code })
    .map(([name, value]) => `${name}=${value}`)
    .join(', ');
  return createCodedError(`${methodName} failed: ${details}`, code);
}

/**
 * Returns `callPlatform(methodName, parameters, performCall)`. It rejects with the platform's error
 * code when `errorCodesByMethodName` lists that code for the method, and otherwise with `unknown`.
 */
export function createPlatformCaller(errorCodesByMethodName = {}) {
  return async function callPlatform(methodName, parameters, performCall) {
    try {
      return await performCall();
    } catch (error) {
      // The platform's message is dropped, because it can quote a song's title or URL.
      const platformCode = error?.code;
      if (errorCodesByMethodName[methodName]?.includes(platformCode)) {
        throw createServiceError(methodName, parameters, platformCode);
      }
      const details = platformCode ? { ...parameters, platformCode } : parameters;
      throw createServiceError(methodName, details, 'unknown');
    }
  };
}
