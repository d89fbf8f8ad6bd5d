import {createFakeNetwork, type Connection, type FakeNetwork} from '../../fakes/fakeNetwork';
import {readSettings, writeSettings} from '../previewSettings';
import {API_PATH, OFFLINE_COOKIE} from '../routes';

function trackApiSockets(): Set<WebSocket> {
  const sockets = new Set<WebSocket>();
  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (new URL(this.url).pathname.startsWith(API_PATH)) {
        sockets.add(this);
        this.addEventListener('close', () => sockets.delete(this));
      }
    }
  };
  return sockets;
}

/** Unlike the in-memory fake, this one also cuts the page off from the API while it is offline. */
export function createBrowserNetwork(): FakeNetwork {
  const network = createFakeNetwork();
  const apiSockets = trackApiSockets();

  function setConnection(connection: Connection): void {
    const isOffline = connection === 'offline';
    writeSettings({connection});
    document.cookie = `${OFFLINE_COOKIE}; path=${API_PATH}${isOffline ? '' : '; max-age=0'}`;
    if (isOffline) {
      apiSockets.forEach(socket => socket.close());
    }
    network.setConnection(connection);
  }

  setConnection(readSettings().connection);
  return {...network, setConnection};
}
