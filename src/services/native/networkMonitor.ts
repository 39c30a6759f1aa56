import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/services/NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state (null) counts as online, so that sync is attempted.
        const isOnline = isConnected !== false;
        // NetInfo also reports changes of signal strength and network type.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
