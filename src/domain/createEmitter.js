export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(...values) {
      Array.from(listeners).forEach(listener => listener(...values));
    },
    hasListener: listener => listeners.has(listener),
    removeAllListeners: () => listeners.clear(),
  };
}
