import { fetch, type FetchRequestInit } from 'expo/fetch';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../types';

let online = true;
const listeners = new Set<() => void>();

function update({ isConnected }: NetworkState): void {
  online = isConnected !== false;
  listeners.forEach((listener) => listener());
}
addNetworkStateListener(update);
void getNetworkStateAsync().then(update);

export const network: Network = {
  // Expo's fetch streams its responses, which chat and live updates need.
  fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' } as FetchRequestInit),
  isOnline: () => online,
  subscribe(onChange) {
    listeners.add(onChange);
    return () => listeners.delete(onChange);
  },
};
