import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

const API_BASE_URL = 'https://care.example.org';
const CELLULAR = { isConnected: true, type: 'cellular' };
const NO_NETWORK = { isConnected: false, type: 'none' };
const WIFI = { isConnected: true, type: 'wifi' };

test("probes the API's health route", () => {
  createNetwork(API_BASE_URL);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${API_BASE_URL}/api/v1/health`);
});

test.each([
  ['unknown connectivity', [{ isConnected: null, type: 'unknown' }], []],
  ['a connected start and its repetition', [WIFI, WIFI], []],
  ['a disconnected start', [NO_NETWORK], [false]],
  ['a lost and restored network', [WIFI, NO_NETWORK, WIFI], [false, true]],
  ['a change of network type', [WIFI, CELLULAR], [true]],
  ['a lost and restored connection of one type', [WIFI, { ...WIFI, isConnected: false }, WIFI], [false, true]],
])('%s', (_description, states, expectedValues) => {
  const values = [];

  createNetwork(API_BASE_URL).subscribe((isConnected) => values.push(isConnected));
  states.forEach((state) => NetInfo.addEventListener.mock.lastCall[0](state));

  expect(values).toEqual(expectedValues);
});
