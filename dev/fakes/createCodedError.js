export function createCodedError(code) {
  return Object.assign(new Error(`Fake service call failed: code=${code}`), { code });
}
