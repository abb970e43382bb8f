export function startRemoteCommands() {
  return () => {};
}
