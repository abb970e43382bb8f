/** The workbench's controls for voice, watch and Mac. Receives `{ store, services, library }`. */
export function RemoteControls() {
  return null;
}
