import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
}));

test('turns off the reachability requests before any use', () => {
  createNetwork();
  const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
  expect(NetInfo.refresh).not.toHaveBeenCalled();
});

test.each([true, false])(
  'reports isConnected %s whatever the reachability',
  async isConnected => {
    (NetInfo.refresh as jest.Mock).mockResolvedValueOnce({
      isConnected,
      isInternetReachable: false,
    });
    await expect(createNetwork().isConnected()).resolves.toBe(isConnected);
  },
);
