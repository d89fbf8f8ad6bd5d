import type {ReadResult} from '../../platform/printerTypes';
import type {PlatformServices} from '../../platform/types';

/** Why the phone cannot talk to any printer. */
export type ReadBlocker = 'not_on_wifi' | 'access_denied';

export type LocalNetworkResult<Value> = {blocker: ReadBlocker} | {blocker: null; value: Value};

export function hasAnswered(result: ReadResult): boolean {
  return result.isSuccess || (result.failure !== 'timeout' && result.failure !== 'refused');
}

/**
 * Runs `operation` if the phone is on Wi-Fi and may use the local network. iOS drops packets until
 * its permission prompt is answered, so an operation that started before the answer and reached no
 * device is run again once access is granted.
 */
export async function runOnLocalNetwork<Value>(
  {network, lifecycle, printerDiscovery}: PlatformServices,
  operation: () => Promise<Value>,
  hasReachedDevice: (value: Value) => boolean,
): Promise<LocalNetworkResult<Value>> {
  if (!(await network.getStatus()).isWifi) {
    return {blocker: 'not_on_wifi'};
  }
  // The access check may show the prompt, which a background task cannot.
  if (!lifecycle.isInForeground()) {
    return {blocker: null, value: await operation()};
  }
  const access = await printerDiscovery.checkLocalNetworkAccess();
  if (access === 'denied') {
    return {blocker: 'access_denied'};
  }
  const value = await operation();
  if (access === 'granted' || hasReachedDevice(value)) {
    return {blocker: null, value};
  }
  const laterAccess = await printerDiscovery.checkLocalNetworkAccess();
  if (laterAccess === 'denied') {
    return {blocker: 'access_denied'};
  }
  return {blocker: null, value: laterAccess === 'granted' ? await operation() : value};
}

/** On iOS the first call shows the permission prompt, and resolves once it is answered. */
export async function findBlocker({
  network,
  printerDiscovery,
}: PlatformServices): Promise<ReadBlocker | null> {
  if (!(await network.getStatus()).isWifi) {
    return 'not_on_wifi';
  }
  return (await printerDiscovery.checkLocalNetworkAccess()) === 'denied' ? 'access_denied' : null;
}
