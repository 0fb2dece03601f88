export function createFakeConnectivity(isInitiallyConnected = true) {
  const listeners = new Set();
  let isConnected = isInitiallyConnected;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
