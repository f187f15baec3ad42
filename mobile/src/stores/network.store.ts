import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkMonitor } from '../adapters/networkMonitor';

type NetworkStore = StoreApi<{ isOnline: boolean }>;

export function createNetworkStore(networkMonitor: NetworkMonitor): NetworkStore {
  const networkStore = createStore(() => ({ isOnline: true }));
  networkMonitor.subscribe((isOnline) => {
    if (isOnline !== networkStore.getState().isOnline) networkStore.setState({ isOnline });
  });
  return networkStore;
}
