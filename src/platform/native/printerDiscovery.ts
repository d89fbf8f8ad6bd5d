import {AppState} from 'react-native';
import Zeroconf, {type Service, type ZeroconfError} from 'react-native-zeroconf';
import type {DiscoveredPrinter, LocalNetworkAccess, PrinterDiscovery} from '../printerTypes';

/** iOS browses only the service types that `NSBonjourServices` in Info.plist declares. */
const PRINTER_SERVICE_TYPES = ['ipp', 'ipps', 'printer', 'pdl-datastream'];

/** The access check advertises a service, which must not be listed as a printer. */
const ACCESS_CHECK_SERVICE_TYPE = 'tonerly';
const ACCESS_CHECK_TIMEOUT_SECONDS = 2;

const LINK_LOCAL_PREFIX = '169.254.';

/** TXT keys are case-insensitive (RFC 6763, section 6.4). */
function getTxtValue(service: Service, lowerCaseKey: string): string | null {
  const entry = Object.entries(service.txt ?? {}).find(
    ([key]) => key.toLowerCase() === lowerCaseKey,
  );
  return entry?.[1]?.trim() || null;
}

function getAddress({ipv4}: Service): string | undefined {
  return ipv4.find(address => !address.startsWith(LINK_LOCAL_PREFIX)) ?? ipv4[0];
}

/** One printer advertises several services, and each may omit TXT keys that another has. */
function toPrinter(
  service: Service,
  address: string,
  known?: DiscoveredPrinter,
): DiscoveredPrinter {
  return {
    address,
    name: known?.name ?? service.name,
    model: known?.model ?? getTxtValue(service, 'ty') ?? getTxtValue(service, 'usb_mdl'),
    location: known?.location ?? getTxtValue(service, 'note'),
    uuid: known?.uuid ?? getTxtValue(service, 'uuid')?.toLowerCase() ?? null,
  };
}

async function probeAccess(): Promise<LocalNetworkAccess> {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess({
      type: ACCESS_CHECK_SERVICE_TYPE,
      timeout: ACCESS_CHECK_TIMEOUT_SECONDS,
    });
  } catch {
    return 'unknown';
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

function waitForAppStateChange(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      resolve();
    });
  });
}

export const nativePrinterDiscovery: PrinterDiscovery = {
  async checkLocalNetworkAccess() {
    const access = await probeAccess();
    if (access === 'granted' || AppState.currentState !== 'inactive') {
      return access;
    }
    // iOS reports a denial while its prompt is still open, which keeps the app inactive.
    await waitForAppStateChange();
    return probeAccess();
  },

  startDiscovery(onFound, onError) {
    const printersByAddress = new Map<string, DiscoveredPrinter>();
    let hasFailed = false;

    function handleResolved(service: Service): void {
      const address = getAddress(service);
      if (address) {
        const printer = toPrinter(service, address, printersByAddress.get(address));
        printersByAddress.set(address, printer);
        onFound(printer);
      }
    }

    function handleError(error: ZeroconfError): void {
      // An error with a `serviceName` concerns one unresolvable service, and the scan continues.
      if (!error.serviceName && !hasFailed) {
        hasFailed = true;
        onError(error);
      }
    }

    // An instance runs one scan at a time, so each service type has its own.
    const browsers = PRINTER_SERVICE_TYPES.map(type => {
      const zeroconf = new Zeroconf();
      zeroconf.on('resolved', handleResolved);
      zeroconf.on('error', handleError);
      zeroconf.scan({type});
      return zeroconf;
    });

    return () => {
      for (const zeroconf of browsers) {
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
      }
    };
  },
};
