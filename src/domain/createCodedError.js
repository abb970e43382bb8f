export function createCodedError(message, code) {
  return Object.assign(new Error(message), { code });
}
