import {
  AndroidAudioUsage,
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { createAndroidChannels } from '../androidChannels';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
}));

async function getCreatedChannels() {
  await createAndroidChannels();
  return Object.fromEntries(jest.mocked(setNotificationChannelAsync).mock.calls);
}

it('gives critical faults a channel with alarm audio usage', async () => {
  const { criticalFault } = await getCreatedChannels();

  expect(criticalFault).toMatchObject({
    name: 'Critical faults',
    importance: AndroidImportance.HIGH,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });
});

it.each(['criticalFault', 'fault', 'account'])('leaves %s the default sound', async (id) => {
  const channels = await getCreatedChannels();

  expect(channels[id]).not.toHaveProperty('sound');
});

it.each([
  ['silentCriticalFault', 'HIGH'],
  ['silentFault', 'LOW'],
])('gives %s no sound at %s importance', async (id, importance) => {
  const channels = await getCreatedChannels();

  expect(channels[id]).toMatchObject({ importance: AndroidImportance[importance], sound: null });
});
