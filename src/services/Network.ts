export interface Network {
  isConnected: () => Promise<boolean>;
}
