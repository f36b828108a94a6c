const NOTIFICATION = { title: 'Monitoring truck 4411', body: 'Recording' };

const mockStoredItems = new Map();

jest.mock('expo-sqlite/kv-store', () => ({
  getItemSync: (key) => mockStoredItems.get(key) ?? null,
  setItemSync: (key, value) => mockStoredItems.set(key, value),
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockStoredItems.clear();
});

/** Loads the adapter and the library's real JavaScript anew, on a mock of its Android module. */
function launchApp() {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = jest.requireActual('react-native');
  const nativeModule = {
    start: jest.fn(),
    updateNotification: jest.fn(),
    stop: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  const taskProviders = new Map();
  NativeModules.RNBackgroundActions = nativeModule;
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => taskProviders.set(name, provider));

  /** Runs a headless task as Android does. The returned mock is called when the task ends. */
  function runHeadlessTask(taskName) {
    const onTaskEnded = jest.fn();
    const task = taskProviders.get(taskName)();
    task().then(onTaskEnded);
    return onTaskEnded;
  }

  const service = jest.requireActual('../createBackgroundService').createBackgroundService();
  return { service, nativeModule, runHeadlessTask };
}

it('starts a service of the connectedDevice type', async () => {
  const { service, nativeModule } = launchApp();

  await service.start(NOTIFICATION);

  expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
    taskTitle: 'Monitoring truck 4411',
    foregroundServiceType: ['connectedDevice'],
  });
});

it('updates the notification of a service that is still starting', async () => {
  const { service, nativeModule } = launchApp();

  await Promise.all([
    service.start(NOTIFICATION),
    service.start({ ...NOTIFICATION, title: 'Monitoring truck 5000' }),
  ]);

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
  expect(nativeModule.updateNotification.mock.lastCall[0].taskTitle).toBe('Monitoring truck 5000');
});

describe.each([
  ['that the app started', false],
  ['that Android restarted after killing the app', true],
])('the headless task of a service %s', (_name, wasKilled) => {
  let app;
  let onTaskEnded;

  beforeEach(async () => {
    app = launchApp();
    await app.service.start(NOTIFICATION);
    const [{ taskName }] = app.nativeModule.start.mock.lastCall;
    if (wasKilled) app = launchApp();
    onTaskEnded = app.runHeadlessTask(taskName);
  });

  it('stays pending', async () => {
    await jest.runAllTimersAsync();

    expect(onTaskEnded).not.toHaveBeenCalled();
  });

  it('ends when the service stops', async () => {
    await app.service.stop();
    await jest.runAllTimersAsync();

    expect(onTaskEnded).toHaveBeenCalled();
  });
});
