import {LiveConnection} from './LiveConnection';

function openConnection() {
  const sockets = [];
  const options = {
    token: 'token',
    openSocket: () => sockets[sockets.push({send: jest.fn(), close: jest.fn()}) - 1],
    onRevision: jest.fn(),
    onConnectionChanged: jest.fn(),
  };
  const connection = new LiveConnection(options);
  connection.open();
  return {connection, sockets, ...options};
}

beforeEach(() => jest.useFakeTimers());

test('sends the token as the first message', () => {
  const {sockets} = openConnection();
  sockets[0].onopen();
  expect(sockets[0].send.mock.calls).toEqual([['token']]);
});

test('reports the revision of a message', () => {
  const {sockets, onRevision} = openConnection();
  sockets[0].onmessage({data: '{"revision":7}'});
  expect(onRevision).toHaveBeenCalledWith(7);
});

test('ignores a message that is not JSON', () => {
  const {sockets, onRevision} = openConnection();
  sockets[0].onmessage({data: '<html>'});
  expect(onRevision).not.toHaveBeenCalled();
});

test('reconnects after the socket closes', () => {
  const {sockets} = openConnection();
  sockets[0].onclose();
  jest.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(2);
});

test('reconnects when the heartbeat stops', () => {
  const {sockets} = openConnection();
  jest.advanceTimersByTime(46_000);
  expect(sockets).toHaveLength(2);
});

test('keeps the socket while heartbeats arrive', () => {
  const {sockets} = openConnection();
  jest.advanceTimersByTime(40_000);
  sockets[0].onmessage({data: '{"revision":7}'});
  jest.advanceTimersByTime(40_000);
  expect(sockets).toHaveLength(1);
});

test('does not reconnect after close', () => {
  const {connection, sockets} = openConnection();
  connection.close();
  jest.advanceTimersByTime(120_000);
  expect(sockets).toHaveLength(1);
});
