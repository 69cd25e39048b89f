import { createDeviceNetwork } from '@/services/network/deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
const netInfo = jest.requireMock('@react-native-community/netinfo');

it.each([
  [
    { isConnected: true, details: { isConnectionExpensive: false } },
    { isConnected: true, isMetered: false },
  ],
  [
    { isConnected: true, details: { isConnectionExpensive: true } },
    { isConnected: true, isMetered: true },
  ],
  [
    { isConnected: false, details: null },
    { isConnected: false, isMetered: true },
  ],
  [
    { isConnected: null, details: null },
    { isConnected: true, isMetered: true },
  ],
])('reads %j as %j', async (state, expectedStatus) => {
  netInfo.fetch.mockResolvedValue(state);

  expect(await createDeviceNetwork().getStatus()).toEqual(expectedStatus);
});

it('turns off the third-party reachability request', () => {
  createDeviceNetwork();

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
