/** Runs NetInfo's own JavaScript over a stand-in for its native module. */
import NetInfo from '@react-native-community/netinfo';
import nativeInterface from '@react-native-community/netinfo/lib/commonjs/internal/nativeInterface';
import { DeviceEventEmitter } from 'react-native';
import { createNetwork } from '../../src/device/network';

jest.useFakeTimers();
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeInterface', () => ({
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  eventEmitter: require('react-native').DeviceEventEmitter,
}));

const CONNECTED = { type: 'cellular', isConnected: true, isInternetReachable: true };
const LONG_PROBE_INTERVAL_MS = 60_000;

const emitNativeState = (state) => {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  return jest.advanceTimersByTimeAsync(0);
};

const subscribe = async () => {
  const listener = jest.fn();
  const unsubscribe = createNetwork('https://karvan.test').onConnectionChange(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
};

beforeEach(() => {
  nativeInterface.getCurrentState.mockResolvedValue(CONNECTED);
  global.fetch = jest.fn(async () => ({ ok: true }));
});

afterEach(() => NetInfo.configure({ reachabilityShouldRun: () => false }));

test('reachability is probed at our own server alone', async () => {
  await subscribe();

  expect(new Set(fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`))).toEqual(
    new Set(['GET https://karvan.test/health']),
  );
});

test('a phone without a connection is offline', async () => {
  const { listener } = await subscribe();

  await emitNativeState({ type: 'none', isConnected: false, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('a connected phone is offline once the server stops responding', async () => {
  const { listener } = await subscribe();
  fetch.mockRejectedValue(new TypeError('unreachable'));

  await jest.advanceTimersByTimeAsync(LONG_PROBE_INTERVAL_MS);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('the phone is online when the server responds, though the OS finds no internet', async () => {
  const { listener } = await subscribe();

  await emitNativeState({ ...CONNECTED, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('an unsubscribed listener is not called', async () => {
  const { listener, unsubscribe } = await subscribe();
  unsubscribe();
  listener.mockClear();

  await emitNativeState(CONNECTED);

  expect(listener).not.toHaveBeenCalled();
});
