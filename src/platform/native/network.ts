import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {Network, NetworkStatus} from '../types';

function toNetworkStatus(state: NetInfoState): NetworkStatus {
  return {
    // While the state is unknown (null), a request is the way to find out.
    isConnected: state.isConnected !== false,
    // Printers are as reachable over an Ethernet adapter as over Wi-Fi.
    isWifi: state.type === 'wifi' || state.type === 'ethernet',
  };
}

export function createNativeNetwork(): Network {
  // By default the library polls a third-party host to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `NetInfo.fetch` returns the cached state, which is stale after a suspension.
    getStatus: async () => toNetworkStatus(await NetInfo.refresh()),

    subscribe(listener) {
      let previous: NetworkStatus | undefined;
      // The library also emits after each refresh and each change of signal strength.
      return NetInfo.addEventListener(state => {
        const status = toNetworkStatus(state);
        if (status.isConnected !== previous?.isConnected || status.isWifi !== previous.isWifi) {
          previous = status;
          listener(status);
        }
      });
    },
  };
}
