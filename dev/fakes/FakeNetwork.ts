import type { Network, NetworkStatus } from '@/services/network/network';

export class FakeNetwork implements Network {
  status: NetworkStatus = { isConnected: true, isMetered: false };
  private readonly listeners = new Set<(status: NetworkStatus) => void>();

  setStatus(changes: Partial<NetworkStatus>): void {
    this.status = { ...this.status, ...changes };
    this.listeners.forEach((listener) => listener(this.status));
  }

  async getStatus(): Promise<NetworkStatus> {
    return this.status;
  }

  subscribe(listener: (status: NetworkStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
