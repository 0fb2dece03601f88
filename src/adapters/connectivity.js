import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // NetInfo would poll a third-party URL; a sync tests the backend itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls listener(isConnected) now and on changes; returns unsubscribe. */
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
