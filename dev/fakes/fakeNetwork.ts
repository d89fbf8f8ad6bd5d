import type {Network, NetworkStatus} from '../../src/platform/types';
import {createEmitter} from './createEmitter';

const NETWORK_STATUSES = {
  wifi: {isConnected: true, isWifi: true},
  cellular: {isConnected: true, isWifi: false},
  offline: {isConnected: false, isWifi: false},
} satisfies Record<string, NetworkStatus>;

export type Connection = keyof typeof NETWORK_STATUSES;

export interface FakeNetwork extends Network {
  /** Changes the reported status. It does not block requests. */
  setConnection(connection: Connection): void;
}

export function createFakeNetwork(initialConnection: Connection = 'wifi'): FakeNetwork {
  const changes = createEmitter<NetworkStatus>();
  let status: NetworkStatus = NETWORK_STATUSES[initialConnection];
  return {
    getStatus: async () => status,
    subscribe: changes.subscribe,
    setConnection(connection) {
      status = NETWORK_STATUSES[connection];
      changes.emit(status);
    },
  };
}
