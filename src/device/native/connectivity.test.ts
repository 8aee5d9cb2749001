import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(nativeListener => nativeListener({isConnected}));

  createConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reads the state again when the app returns to the foreground', () => {
  createConnectivity();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
