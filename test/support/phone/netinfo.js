export const network = { isConnected: true, listeners: new Set(), options: {} };

export const setOnline = (isConnected) => {
  network.isConnected = isConnected;
  network.listeners.forEach((listener) => listener({ isConnected }));
};

export default {
  configure: (options) => {
    network.options = options;
  },
  refresh: async () => setOnline(network.isConnected),
  addEventListener: (listener) => {
    network.listeners.add(listener);
    listener({ isConnected: network.isConnected });
    return () => network.listeners.delete(listener);
  },
};
