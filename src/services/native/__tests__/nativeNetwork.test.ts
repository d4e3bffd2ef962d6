import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createNativeNetwork } from '../nativeNetwork';

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true };

function countChanges(states: object[]) {
  const listener = jest.fn();
  createNativeNetwork('https://api.test').subscribe(listener);
  states.forEach((state) =>
    jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState),
  );
  return listener.mock.calls.length;
}

it('probes the API instead of a third-party host', () => {
  createNativeNetwork('https://api.test');

  expect(configure).toHaveBeenCalledWith({ reachabilityUrl: 'https://api.test/healthz' });
});

it('reports a change of network', () => {
  expect(countChanges([WIFI, { ...WIFI, type: 'cellular' }])).toBe(1);
});

it('ignores the initial state and changes of signal strength', () => {
  expect(
    countChanges([
      { ...WIFI, isInternetReachable: null },
      WIFI,
      { ...WIFI, details: { strength: 40 } },
    ]),
  ).toBe(0);
});
