export function loadRemoteRecord() {
  return () => {};
}
