export function RemoteOverlays() {
  return null;
}
