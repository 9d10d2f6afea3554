import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import Config from 'react-native-config';
import type { Network } from '../types';

/** `isConnected` is null while unknown, which must not block requests. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  if (!Config.API_URL) {
    throw new Error('API_URL is missing from the build configuration; see docs/phone.md.');
  }
  // The default reachability check requests a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    fetch: (request) => fetch(request),
    openSocket: (url) => new WebSocket(url),
    isConnected: async () => hasConnection(await NetInfo.fetch()),
    onConnectionChange: (listener) =>
      NetInfo.addEventListener((state) => listener(hasConnection(state))),
  };
}
