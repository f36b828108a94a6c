import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotificationService } from '../createExpoNotificationService';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const channels = new Map();
const responseListeners = new Set();
let lastResponse = null;

function buildNotification(channel, id = channel) {
  return { id, channel, title: 'Title', body: 'Body' };
}

function getRequests() {
  return library.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

/** Applies Android's limit of one sound a second, and returns the ids that sounded. */
function recordAudibleIds() {
  const audibleIds = [];
  let lastSoundAtMs = 0;
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier, content }) => {
    const isRateLimited = Platform.OS === 'android' && Date.now() - lastSoundAtMs < 1_000;
    if (!content.sound || isRateLimited) return;
    lastSoundAtMs = Date.now();
    audibleIds.push(identifier);
  });
  return audibleIds;
}

/** Presents `shown-0` and up, oldest first. */
function presentNotifications(notificationCount, trigger) {
  library.getPresentedNotificationsAsync.mockResolvedValue(
    Array.from({ length: notificationCount }, (_, index) => ({
      date: index,
      request: { identifier: `shown-${index}`, trigger },
    })),
  );
}

/** Like the native module, stores the response and then emits it. */
function tapNotification(identifier) {
  lastResponse = { notification: { request: { identifier } } };
  for (const listener of responseListeners) listener(lastResponse);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  channels.clear();
  responseListeners.clear();
  lastResponse = null;

  library.getPresentedNotificationsAsync.mockResolvedValue([]);
  library.setNotificationChannelAsync.mockImplementation(async (id, settings) => {
    await Promise.resolve();
    channels.set(id, settings);
  });
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
});

describe('showNotification', () => {
  it('posts the text under the given id', async () => {
    await createExpoNotificationService().showNotification(buildNotification('fault', 'fault:1'));

    expect(getRequests()).toMatchObject([
      { identifier: 'fault:1', content: { title: 'Title', body: 'Body' } },
    ]);
  });

  it.each([
    ['criticalFault', true, 'timeSensitive'],
    ['silentCriticalFault', false, 'timeSensitive'],
    ['fault', true, 'active'],
    ['silentFault', false, 'passive'],
    ['account', true, 'active'],
  ])('posts %s with sound %s at level %s', async (channel, sound, interruptionLevel) => {
    await createExpoNotificationService().showNotification(buildNotification(channel));

    expect(getRequests()[0].content).toMatchObject({ sound, interruptionLevel });
  });

  it('uses the immediate trigger of the platform', async () => {
    await createExpoNotificationService().showNotification(buildNotification('criticalFault'));

    expect(getRequests()[0].trigger).toEqual(
      Platform.select({ android: { channelId: 'criticalFault' }, ios: null }),
    );
  });

  it.each([
    ['fault', 900, Platform.select({ android: 2, ios: 1 })],
    ['fault', 1_500, 1],
    ['silentFault', 900, 1],
  ])(
    'after %s, posts a critical fault that follows in %i ms %i time(s)',
    async (channel, gapMs, count) => {
      const service = createExpoNotificationService();
      await service.showNotification(buildNotification(channel));
      await jest.advanceTimersByTimeAsync(gapMs);

      await service.showNotification(buildNotification('criticalFault'));
      await jest.advanceTimersByTimeAsync(1_500);

      expect(
        getRequests().filter((request) => request.identifier === 'criticalFault'),
      ).toHaveLength(count);
    },
  );

  it.each([0, 900, 1_000, 1_400, 1_500])(
    'sounds a critical fault once %i ms after another sound',
    async (gapMs) => {
      const audibleIds = recordAudibleIds();
      const service = createExpoNotificationService();
      await service.showNotification(buildNotification('fault'));
      await jest.advanceTimersByTimeAsync(gapMs);

      await service.showNotification(buildNotification('criticalFault'));
      await jest.runAllTimersAsync();

      expect(audibleIds).toEqual(['fault', 'criticalFault']);
    },
  );

  it.each(['fault', 'silentFault'])(
    'on Android dismisses the oldest of 13 on %s',
    async (channelId) => {
      presentNotifications(13, { channelId });

      await createExpoNotificationService().showNotification(buildNotification('fault'));

      expect(library.dismissNotificationAsync.mock.calls).toEqual(
        Platform.select({ android: [['shown-0']], ios: [] }),
      );
    },
  );

  it.each([
    { channelId: 'criticalFault' },
    { channelId: 'silentCriticalFault' },
    { channelId: 'account' },
    null,
  ])('dismisses no notification whose trigger is %j', async (trigger) => {
    presentNotifications(13, trigger);

    await createExpoNotificationService().showNotification(buildNotification('fault'));

    expect(library.dismissNotificationAsync).not.toHaveBeenCalled();
  });

  it('lets a notification sound in the foreground', async () => {
    createExpoNotificationService();

    const [handler] = library.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldPlaySound: true,
      shouldShowList: true,
    });
  });
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reads %j as %s', async (response, expectedStatus) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await createExpoNotificationService().permission.getStatus()).toBe(expectedStatus);
  });

  it.each(['granted', 'denied'])('returns the answer %s from the prompt', async (status) => {
    library.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });

    expect(await createExpoNotificationService().permission.request()).toBe(status);
  });

  it('prompts once the channels of the platform exist', async () => {
    let channelCountAtPrompt;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = channels.size;
      return { status: 'granted' };
    });

    await createExpoNotificationService().permission.request();

    expect(channelCountAtPrompt).toBe(Platform.select({ android: 5, ios: 0 }));
  });
});

describe('watchTaps', () => {
  it('reports each tap while subscribed', () => {
    const listener = jest.fn();
    createExpoNotificationService().watchTaps(listener);

    tapNotification('fault:1');
    tapNotification('fault:1');

    expect(listener.mock.calls).toEqual([['fault:1'], ['fault:1']]);
  });

  it('reports the tap that launched the app to the first subscriber only', () => {
    const listener = jest.fn();
    const service = createExpoNotificationService();
    tapNotification('fault:1');

    service.watchTaps(listener)();
    service.watchTaps(listener);

    expect(listener.mock.calls).toEqual([['fault:1']]);
  });

  it('does not repeat a handled tap to a later subscriber', () => {
    const listener = jest.fn();
    const service = createExpoNotificationService();
    service.watchTaps(jest.fn());
    tapNotification('fault:1');

    service.watchTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    createExpoNotificationService().watchTaps(listener)();

    tapNotification('fault:1');

    expect(listener).not.toHaveBeenCalled();
  });
});
