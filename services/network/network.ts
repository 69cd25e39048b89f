export interface NetworkStatus {
  isConnected: boolean;
  isMetered: boolean;
}

export interface Network {
  getStatus(): Promise<NetworkStatus>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
}
