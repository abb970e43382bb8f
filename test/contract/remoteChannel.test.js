import { createFakeRemoteChannel } from '../../dev/fakes/createFakeRemoteChannel';
import { createRemoteChannel } from '../../src/services/createRemoteChannel';
import { flushPromises } from '../support/waiting';
import { listImplementations } from './implementations';
import { installNativeRemoteChannel } from './nativeModules';

const DEVICE = { id: 'mac-1', name: 'Studio Mac', key: 'ab'.repeat(32) };

const IMPLEMENTATIONS = listImplementations({
  createFake: createFakeRemoteChannel,
  installNativeModule: installNativeRemoteChannel,
  createAdapter: createRemoteChannel,
});

async function subscribeListener(service) {
  const listener = jest.fn();
  service.subscribeToCommands(listener);
  await flushPromises();
  return listener;
}

describe.each(IMPLEMENTATIONS)('remoteChannel (%s)', (_name, setUp) => {
  test('delivers a command that was queued before the subscription', async () => {
    const { service, fake } = setUp();
    const [deliveryId] = fake.deliverCommands('voice', ['{}']);

    const listener = await subscribeListener(service);

    expect(listener).toHaveBeenLastCalledWith([{ deliveryId, origin: 'voice', payload: '{}' }]);
  });

  test('delivers every unacknowledged command, oldest first, on an arrival', async () => {
    const { service, fake } = setUp();
    const listener = await subscribeListener(service);

    fake.deliverCommands('watch', ['1']);
    fake.deliverCommands('desktop', ['2']);
    await flushPromises();

    expect(listener.mock.lastCall[0].map(delivery => delivery.payload)).toEqual(['1', '2']);
  });

  test('does not deliver an acknowledged command again', async () => {
    const { service, fake } = setUp();
    const [deliveryId] = fake.deliverCommands('watch', ['1']);

    await service.acknowledgeCommand(deliveryId);

    expect(await subscribeListener(service)).toHaveBeenLastCalledWith([]);
  });

  test('delivers nothing to a listener that unsubscribes at once', async () => {
    const { service, fake } = setUp();
    const listener = jest.fn();

    service.subscribeToCommands(listener)();
    fake.deliverCommands('watch', ['1']);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('sends a reply for its delivery', async () => {
    const { service, fake } = setUp();
    const [deliveryId] = fake.deliverCommands('watch', ['1']);

    await service.sendReply(deliveryId, '{"ok":true}');

    expect(fake.getReplies()).toEqual([{ deliveryId, replyJson: '{"ok":true}' }]);
  });

  test('reports every status field when nothing is set up', async () => {
    const { service } = setUp();

    expect(await service.getStatus()).toEqual({
      isWatchPaired: false,
      isWatchAppInstalled: false,
      hasNotificationAccess: false,
      pairedDevices: [],
    });
  });

  test('lists a paired device without its key', async () => {
    const { service } = setUp();

    await service.pairDevice(DEVICE);

    expect((await service.getStatus()).pairedDevices).toEqual([
      { id: 'mac-1', name: 'Studio Mac', isConnected: false },
    ]);
  });

  test('removes an unpaired device', async () => {
    const { service } = setUp();
    await service.pairDevice(DEVICE);

    await service.unpairDevice(DEVICE.id);

    expect((await service.getStatus()).pairedDevices).toEqual([]);
  });

  test.each([
    ['pairDevice', 'invalid_key', 'ios', [{ ...DEVICE, key: '1234' }]],
    ['pairDevice', 'unsupported', 'android', [DEVICE]],
    ['openNotificationAccessSettings', 'unsupported', 'ios', []],
  ])('%s rejects with %s on %s', async (methodName, code, platform, parameters) => {
    const { service } = setUp({ platform });

    await expect(service[methodName](...parameters)).rejects.toMatchObject({ code });
  });
});
