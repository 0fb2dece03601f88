export function createFakeConnectivity() {
  const listeners = new Set();
  let isConnected = true;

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
