import {createConnectScheduler} from './connectScheduler';

function setUpScheduler(maxConcurrentConnects = 2) {
  const connects = [];
  const scheduler = createConnectScheduler({
    maxConcurrentConnects,
    openUdp: jest.fn(),
    connectTcp(options, handlers) {
      connects.push({...options, ...handlers});
      return {send: jest.fn(), close: jest.fn()};
    },
  });
  function connect(address, request = {}) {
    const handlers = {onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn()};
    const defaults = {port: 631, useTls: false, isHostResponsive: false};
    return {...scheduler.connect({address, ...defaults, ...request}, handlers), ...handlers};
  }
  return {connects, connect, getAddresses: () => connects.map(({address}) => address)};
}

test('runs at most the platform limit of connects', () => {
  const {connect, getAddresses} = setUpScheduler();

  ['a', 'b', 'c'].forEach(address => connect(address));

  expect(getAddresses()).toEqual(['a', 'b']);
});

test('runs a first attempt before the retry of a silent address', () => {
  const {connect, connects, getAddresses} = setUpScheduler();
  ['silent', 'b', 'c'].forEach(address => connect(address));

  connects[0].onClose('unreachable');
  connects[1].onConnect();

  expect(getAddresses()).toEqual(['silent', 'b', 'c', 'silent']);
});

test('retries with a longer timeout', () => {
  const {connect, connects} = setUpScheduler();
  connect('asleep');

  connects[0].onClose('unreachable');

  expect(connects.map(({connectTimeoutMs}) => connectTimeoutMs)).toEqual([300, 600]);
});

test('keeps one slot free of retries', () => {
  const {connect, connects, getAddresses} = setUpScheduler();
  ['a', 'b'].forEach(address => connect(address));
  connects[0].onClose('unreachable');
  connects[1].onClose('unreachable');

  connect('live');

  expect(getAddresses()).toEqual(['a', 'b', 'a', 'live']);
});

test('gives priority to a host that has answered', () => {
  const {connect, connects, getAddresses} = setUpScheduler();
  ['a', 'b', 'c'].forEach(address => connect(address));
  connect('responsive', {isHostResponsive: true});

  connects[0].onConnect();

  expect(getAddresses()).toEqual(['a', 'b', 'responsive']);
});

test('reports a refusal without a retry', () => {
  const {connect, connects} = setUpScheduler();
  const {onClose} = connect('a');

  connects[0].onClose('refused');

  expect(onClose).toHaveBeenCalledWith('refused');
  expect(connects).toHaveLength(1);
});

test('never starts a connect that was closed while queued', () => {
  const {connect, connects, getAddresses} = setUpScheduler(1);
  connect('a');
  connect('closed').close();

  connects[0].onConnect();

  expect(getAddresses()).toEqual(['a']);
});
