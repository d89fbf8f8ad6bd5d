import UdpSockets from 'react-native-udp';
import type {Endpoint, Socket, SocketHandlers} from '../socketTypes';

export function openUdp({address, port}: Endpoint, handlers: SocketHandlers): Socket {
  const socket = UdpSockets.createSocket({type: 'udp4'});
  const queuedDatagrams: Uint8Array[] = [];
  let isBinding = true;
  let isClosed = false;

  function send(bytes: Uint8Array): void {
    if (isClosed) {
      return;
    }
    if (isBinding) {
      queuedDatagrams.push(bytes);
      return;
    }
    // A failed send is a lost datagram, which the caller retransmits. Sends fail on iOS while the
    // local network prompt is open.
    socket.send(bytes, 0, bytes.length, port, address, () => undefined);
  }

  function close(): void {
    // Android runs bind and close on different threads, so closing during the bind leaks the port.
    if (!isClosed && !isBinding) {
      socket.close();
    }
    isClosed = true;
  }

  function finishBinding(): void {
    if (isBinding && isClosed) {
      socket.close();
    }
    isBinding = false;
  }

  socket.on('listening', () => {
    finishBinding();
    queuedDatagrams.splice(0).forEach(send);
  });
  socket.on('message', (bytes: Uint8Array, sender: Endpoint) => {
    // Dual-stack sockets report the sender as an IPv4-mapped address.
    if (!isClosed && sender.address.replace(/^::ffff:/i, '') === address) {
      handlers.onData(bytes);
    }
  });
  socket.on('error', () => {
    finishBinding();
    if (!isClosed) {
      close();
      handlers.onClose('unreachable');
    }
  });
  socket.bind(0);

  return {send, close};
}
