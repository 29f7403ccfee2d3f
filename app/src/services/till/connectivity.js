import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would otherwise probe a host of its own. Only an answer from our server counts as online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `check` when the network changes or the app comes to the front. Returns the way to stop. */
export function watchConnectivity(check) {
  const stopNetInfo = NetInfo.addEventListener(() => check());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
