export interface NetworkMonitor {
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
