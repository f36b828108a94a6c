import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { bleModule, flushPromises, GATEWAY_UUIDS } from './setUpBle';
import { createBleGateway } from '../createBleGateway';

describe('on Android', () => {
  let grantedPermissions;

  beforeEach(() => {
    grantedPermissions = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async (name) => grantedPermissions.includes(name));
  });

  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await createBleGateway(GATEWAY_UUIDS).permission.request();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  it('the permission is undetermined before the first request', async () => {
    expect(await createBleGateway(GATEWAY_UUIDS).permission.getStatus()).toBe('undetermined');
  });

  it('a denial is remembered at the next launch', async () => {
    await createBleGateway(GATEWAY_UUIDS).permission.request();

    expect(await createBleGateway(GATEWAY_UUIDS).permission.getStatus()).toBe('denied');
  });

  it('a grant in Settings overrides a denial', async () => {
    const { permission } = createBleGateway(GATEWAY_UUIDS);
    await permission.request();

    grantedPermissions = [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ];

    expect(await permission.getStatus()).toBe('granted');
  });

  it('Settings opens at the Bluetooth page', async () => {
    await createBleGateway(GATEWAY_UUIDS).openBluetoothSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('reading the permission does not create the manager, which would prompt', async () => {
    jest.spyOn(bleModule, 'createClient');

    const status = await createBleGateway(GATEWAY_UUIDS).permission.getStatus();

    expect(status).toBe('undetermined');
    expect(bleModule.createClient).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', 'granted'],
    ['PoweredOff', 'granted'],
    ['Unauthorized', 'denied'],
  ])('a prompt that ends in %s means %s', async (state, expectedStatus) => {
    bleModule.setBluetoothState('Unknown');
    const status = createBleGateway(GATEWAY_UUIDS).permission.request();
    await flushPromises();

    bleModule.setBluetoothState(state);

    expect(await status).toBe(expectedStatus);
  });

  it('a later launch creates the manager with state restoration', async () => {
    const { BleManager } = jest.requireActual('react-native-ble-plx');
    await createBleGateway(GATEWAY_UUIDS).permission.request();
    await new BleManager().destroy();
    bleModule.resetRadio();

    await createBleGateway(GATEWAY_UUIDS).permission.getStatus();

    expect(bleModule.restoreIdentifier).toBe('com.cabsight.driver.gateway');
  });
});
