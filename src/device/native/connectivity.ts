import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Connectivity} from '../Device';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability check polls a Google host. The app learns reachability from its own requests.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS sends no network events to a suspended app. The refreshed state goes to the listeners.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') NetInfo.refresh();
  });
  return {
    // isConnected is null while the network type is unknown; requests are attempted in that state.
    subscribe: listener => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}
