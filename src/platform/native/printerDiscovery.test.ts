import {DeviceEventEmitter, NativeModules} from 'react-native';
import {controlAppState} from '../../../dev/jest/appState';

const nativeModule = {scan: jest.fn(), stop: jest.fn(), checkLocalNetworkAccess: jest.fn()};
NativeModules.RNZeroconf = nativeModule;
const {nativePrinterDiscovery} = require('./printerDiscovery');

beforeEach(() => jest.clearAllMocks());

describe('startDiscovery', () => {
  const onFound = jest.fn();
  const onError = jest.fn();
  const service = {name: 'Library', addresses: ['192.0.2.24'], txt: {}};
  let stopDiscovery;

  function emitEvent(eventName, serviceType, payload) {
    const [scanId] = nativeModule.scan.mock.calls.find(([, type]) => type === serviceType);
    DeviceEventEmitter.emit(eventName, {...payload, scanId});
  }

  beforeEach(() => {
    stopDiscovery = nativePrinterDiscovery.startDiscovery(onFound, onError);
  });

  afterEach(() => stopDiscovery());

  it('runs a separate scan for each printer service type', () => {
    const scans = new Map(nativeModule.scan.mock.calls.map(([scanId, type]) => [scanId, type]));

    expect([...scans.values()]).toEqual(['ipp', 'ipps', 'printer', 'pdl-datastream']);
  });

  it('reads model, location and UUID from the TXT record', () => {
    const txt = {ty: 'Kyocera M5526cdw', note: 'First floor', UUID: 'ABC-1'};

    emitEvent('RNZeroconfResolved', 'ipp', {...service, txt});

    expect(onFound.mock.calls).toEqual([
      [
        {
          address: '192.0.2.24',
          name: 'Library',
          model: 'Kyocera M5526cdw',
          location: 'First floor',
          uuid: 'abc-1',
        },
      ],
    ]);
  });

  it("keeps details that the printer's other service omits", () => {
    emitEvent('RNZeroconfResolved', 'ipp', {...service, txt: {UUID: 'abc-1'}});
    emitEvent('RNZeroconfResolved', 'pdl-datastream', {...service, txt: {note: ''}});

    expect(onFound.mock.lastCall[0]).toMatchObject({uuid: 'abc-1', location: null});
  });

  it('prefers a routable IPv4 address', () => {
    const addresses = ['fe80::1', '169.254.7.7', '192.0.2.24'];

    emitEvent('RNZeroconfResolved', 'ipp', {...service, addresses});

    expect(onFound.mock.lastCall[0].address).toBe('192.0.2.24');
  });

  it('skips a service that has only IPv6 addresses', () => {
    emitEvent('RNZeroconfResolved', 'ipp', {...service, addresses: ['fe80::1']});

    expect(onFound).not.toHaveBeenCalled();
  });

  it('ignores a service that cannot be resolved', () => {
    emitEvent('RNZeroconfError', 'ipp', {message: 'timed out', serviceName: 'Library'});

    expect(onError).not.toHaveBeenCalled();
  });

  it('reports failed scans once', () => {
    emitEvent('RNZeroconfError', 'ipp', {message: 'policy denied'});
    emitEvent('RNZeroconfError', 'ipps', {message: 'policy denied'});

    expect(onError.mock.calls).toEqual([[expect.objectContaining({message: 'policy denied'})]]);
  });

  it('stops every scan', () => {
    stopDiscovery();

    expect(nativeModule.stop.mock.calls).toEqual(nativeModule.scan.mock.calls.map(([id]) => [id]));
    expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
  });
});

describe('checkLocalNetworkAccess', () => {
  let appState;

  beforeEach(() => {
    appState = controlAppState();
  });

  it("probes with a service type that is not a printer's", async () => {
    nativeModule.checkLocalNetworkAccess.mockResolvedValue('denied');

    expect(await nativePrinterDiscovery.checkLocalNetworkAccess()).toBe('denied');
    expect(nativeModule.checkLocalNetworkAccess.mock.calls).toEqual([['_tonerly._tcp', 2]]);
  });

  it('probes again after the system prompt closes', async () => {
    nativeModule.checkLocalNetworkAccess
      .mockResolvedValueOnce('denied')
      .mockResolvedValueOnce('granted');
    appState.changeTo('inactive');

    const access = nativePrinterDiscovery.checkLocalNetworkAccess();
    await new Promise(setImmediate);
    appState.changeTo('active');

    expect(await access).toBe('granted');
  });

  it('is unknown when the probe fails', async () => {
    nativeModule.checkLocalNetworkAccess.mockRejectedValue(new Error('no network'));

    expect(await nativePrinterDiscovery.checkLocalNetworkAccess()).toBe('unknown');
  });
});
