import { registerRemoteCommandTask } from './createRemoteChannel';
import { registerPlaybackService } from './trackPlayerSetup';

/** Call at the top level of the entry file: Android starts these tasks without mounting the app. */
export function registerBackgroundTasks() {
  registerPlaybackService();
  registerRemoteCommandTask();
}
