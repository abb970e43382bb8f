import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { createFakeRemoteChannel } from '../../../dev/fakes/createFakeRemoteChannel';
import {
  createRemoteChannel,
  HEADLESS_TASK_TIMEOUT_MS,
  QUEUE_POLL_INTERVAL_MS,
  QUEUE_READ_RETRY_DELAY_MS,
  registerRemoteCommandTask,
} from '../../../src/services/createRemoteChannel';
import { installNativeRemoteChannel } from '../../contract/nativeModules';

jest.useFakeTimers();

async function setUpWithQueuedCommand() {
  DeviceEventEmitter.removeAllListeners();
  const fake = createFakeRemoteChannel();
  const [deliveryId] = fake.deliverCommands('voice', ['{}']);
  const nativeModule = installNativeRemoteChannel(fake);
  await jest.advanceTimersByTimeAsync(0);
  return { remoteChannel: createRemoteChannel(), nativeModule, deliveryId };
}

function startHeadlessTask() {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerRemoteCommandTask();
  const [taskName, getTask] = registerHeadlessTask.mock.lastCall;
  const task = { taskName, isFinished: false };
  getTask()().then(() => {
    task.isFinished = true;
  });
  return task;
}

test('reads the queue again after listDeliveries fails', async () => {
  const { remoteChannel, nativeModule, deliveryId } = await setUpWithQueuedCommand();
  const listener = jest.fn();
  nativeModule.listDeliveries.mockRejectedValueOnce(new Error('file is protected'));

  remoteChannel.subscribeToCommands(listener);
  await jest.advanceTimersByTimeAsync(QUEUE_READ_RETRY_DELAY_MS);

  expect(listener.mock.calls).toMatchObject([[[{ deliveryId }]]]);
});

test('leaves the key out of the pairDevice error message', async () => {
  const { remoteChannel } = await setUpWithQueuedCommand();

  await expect(remoteChannel.pairDevice({ id: 'm1', name: 'Mac', key: 'secret' })).rejects.toThrow(
    new Error('pairDevice failed: id=m1, code=invalid_key'),
  );
});

test('runs the headless task until the queue is empty', async () => {
  const { remoteChannel, deliveryId } = await setUpWithQueuedCommand();
  const task = startHeadlessTask();
  await jest.advanceTimersByTimeAsync(QUEUE_POLL_INTERVAL_MS);
  expect(task).toEqual({ taskName: 'TunesiftRemoteCommand', isFinished: false });

  await remoteChannel.acknowledgeCommand(deliveryId);
  await jest.advanceTimersByTimeAsync(QUEUE_POLL_INTERVAL_MS);

  expect(task.isFinished).toBe(true);
});

test('ends the headless task at its timeout when a command stays queued', async () => {
  await setUpWithQueuedCommand();
  const task = startHeadlessTask();

  await jest.advanceTimersByTimeAsync(HEADLESS_TASK_TIMEOUT_MS);

  expect(task.isFinished).toBe(true);
});
