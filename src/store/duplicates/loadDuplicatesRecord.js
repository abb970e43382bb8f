export function loadDuplicatesRecord() {
  return () => {};
}
