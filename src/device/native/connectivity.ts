import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../Device';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability check polls a Google host. The app learns reachability from its own requests.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // isConnected is null while the network type is unknown; requests are attempted in that state.
    subscribe: listener => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}
