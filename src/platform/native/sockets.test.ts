import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

// The libraries' JavaScript runs unmodified; only their native modules are mocked.
function mockMethods(...names) {
  return Object.fromEntries(names.map(name => [name, jest.fn()]));
}
const tcpModule = mockMethods(
  'connect',
  'startTLS',
  'write',
  'end',
  'destroy',
  'addListener',
  'removeListeners',
);
const udpModule = mockMethods('createSocket', 'bind', 'send', 'close');
Object.assign(NativeModules, {TcpSockets: tcpModule, UdpSockets: udpModule});
const {nativeSockets} = require('./sockets');

const ADDRESS = '192.0.2.1';
const BYTES = Uint8Array.from([1, 2, 3]);
const BASE64_BYTES = 'AQID';

let handlers;

beforeEach(() => {
  jest.clearAllMocks();
  // react-native-udp logs each state change in a debug build.
  jest.spyOn(console, 'log').mockImplementation();
  handlers = mockMethods('onConnect', 'onData', 'onClose');
});
afterEach(() => jest.restoreAllMocks());

describe('TCP', () => {
  function connect(useTls = false) {
    const options = {address: ADDRESS, port: 631, useTls, connectTimeoutMs: 300};
    const socket = nativeSockets.connectTcp(options, handlers);
    const [id, , , nativeOptions] = tcpModule.connect.mock.calls[0];
    const emit = (name, event = {}) =>
      DeviceEventEmitter.emit(name, {id, connection: {}, ...event});
    return {socket, id, nativeOptions, emit};
  }

  test.each([false, true])('exchanges bytes (TLS: %s)', useTls => {
    const {socket, id, emit} = connect(useTls);
    handlers.onConnect.mockImplementation(() => socket.send(BYTES));

    emit('connect');
    emit('data', {data: BASE64_BYTES});

    expect(tcpModule.write.mock.calls).toEqual([[id, BASE64_BYTES, 0]]);
    expect(handlers.onData.mock.calls.map(([bytes]) => [...bytes])).toEqual([[1, 2, 3]]);
  });

  test('accepts a self-signed certificate', () => {
    const {id} = connect(true);

    expect(tcpModule.startTLS).toHaveBeenCalledWith(
      id,
      expect.objectContaining({rejectUnauthorized: false}),
    );
  });

  test.each([
    ['android', 300],
    ['ios', 1000],
  ])('passes a connect timeout that %s honours', (platform, connectTimeout) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(connect().nativeOptions).toMatchObject({connectTimeout});
  });

  test.each([
    ['isConnected failed: ECONNREFUSED (Connection refused)', 'refused'],
    ['Connection refused', 'refused'],
    ['failed to connect to /192.0.2.1 (port 631) after 300ms', 'unreachable'],
  ])('reports "%s" once, as %s', (error, failure) => {
    const {emit} = connect();

    emit('error', {error});
    emit('close');

    expect(handlers.onClose.mock.calls).toEqual([[failure]]);
  });

  test('releases the socket when the peer ends the stream', () => {
    const {id, emit} = connect();
    emit('connect');

    emit('end');

    expect(handlers.onClose).toHaveBeenCalledWith(null);
    expect(tcpModule.destroy).toHaveBeenCalledWith(id);
  });

  test('calls no handler after close', () => {
    const {socket, emit} = connect();

    socket.close();
    emit('connect');
    emit('data', {data: BASE64_BYTES});
    emit('close');

    Object.values(handlers).forEach(handler => expect(handler).not.toHaveBeenCalled());
  });
});

describe('UDP', () => {
  function open() {
    const socket = nativeSockets.openUdp({address: ADDRESS, port: 161}, handlers);
    const [id, , , , onBound] = udpModule.bind.mock.calls[0];
    return {
      socket,
      id,
      finishBind: (error = null) => onBound(error, {address: '0.0.0.0', port: 0}),
      receiveFrom: address =>
        DeviceEventEmitter.emit(`udp-${id}-data`, {data: BASE64_BYTES, address, port: 161}),
    };
  }

  test('sends a datagram only after the bind', () => {
    const {socket, id, finishBind} = open();

    socket.send(BYTES);
    expect(udpModule.send).not.toHaveBeenCalled();
    finishBind();

    expect(udpModule.send).toHaveBeenCalledWith(
      id,
      BASE64_BYTES,
      161,
      ADDRESS,
      expect.any(Function),
    );
  });

  test.each([
    [ADDRESS, 1],
    [`::ffff:${ADDRESS}`, 1],
    ['192.0.2.2', 0],
  ])('delivers a datagram from %s %i times', (address, callCount) => {
    const {finishBind, receiveFrom} = open();
    finishBind();

    receiveFrom(address);

    expect(handlers.onData).toHaveBeenCalledTimes(callCount);
  });

  test('stays open after a failed send', () => {
    const {socket, finishBind} = open();
    finishBind();
    udpModule.send.mockImplementationOnce((...args) => args[4]('No route to host'));

    socket.send(BYTES);

    expect(handlers.onClose).not.toHaveBeenCalled();
  });

  test('defers a close until the bind has finished', () => {
    const {socket, finishBind} = open();

    socket.close();
    expect(udpModule.close).not.toHaveBeenCalled();
    finishBind();
    socket.close();

    expect(udpModule.close).toHaveBeenCalledTimes(1);
  });

  test('reports a failed bind', () => {
    open().finishBind('No descriptor available');

    expect(handlers.onClose).toHaveBeenCalledWith('unreachable');
  });

  test('releases the socket after a failed bind', () => {
    open().finishBind('No descriptor available');

    expect(udpModule.close).toHaveBeenCalledTimes(1);
  });
});
