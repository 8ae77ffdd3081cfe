import { create } from 'zustand';

/** "insecure": key pinning failed to start, or the server presented another key. */
export type ConnectionStatus = 'online' | 'offline' | 'insecure';

export const useConnectionStore = create<{ status: ConnectionStatus }>(() => ({
  status: 'online',
}));

export function markOnline(): void {
  useConnectionStore.setState({ status: 'online' });
}

/** A request that pinning blocks also fails as a network error, so "insecure" takes precedence. */
export function markOffline(): void {
  useConnectionStore.setState(({ status }) => ({
    status: status === 'insecure' ? status : 'offline',
  }));
}

export function markInsecure(): void {
  useConnectionStore.setState({ status: 'insecure' });
}
