import { addEventListener } from '@react-native-community/netinfo';

import { createNetInfoMonitor } from '../createNetInfoMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const UNKNOWN = { type: 'unknown', isConnected: null };
const OFFLINE = { type: 'none', isConnected: false };
const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR_4G = { type: 'cellular', isConnected: true, details: { cellularGeneration: '4g' } };
const CELLULAR_5G = { type: 'cellular', isConnected: true, details: { cellularGeneration: '5g' } };

it.each([
  ['an unknown state as online', [UNKNOWN], [true]],
  ['a lost network as offline', [WIFI, OFFLINE], [true, false]],
  ['a switch to mobile data as a regained network', [WIFI, CELLULAR_4G], [true, false, true]],
  ['a switch from 4G to 5G as still online', [CELLULAR_4G, CELLULAR_5G], [true, true]],
])('reports %s', (_name, states, expected) => {
  const reportedValues = [];
  createNetInfoMonitor().watchOnline((isOnline) => reportedValues.push(isOnline));
  const [emitState] = jest.mocked(addEventListener).mock.lastCall;

  for (const state of states) emitState(state);

  expect(reportedValues).toEqual(expected);
});
