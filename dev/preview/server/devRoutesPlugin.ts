import type {ServerResponse} from 'node:http';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
import {WebSocketServer} from 'ws';
import type {PrinterReader} from '../../../src/platform/printerTypes';
import type {MailMessage} from '../../mail/mailMessage';
import type {DemoPrinters} from '../../printers/demoPrinters';
import {API_PATH, DISCOVERY_PATH, INBOX_PATH, OFFLINE_COOKIE, PRINTER_READS_PATH} from '../routes';

export interface DevRoutesOptions {
  messages: MailMessage[];
  printers: DemoPrinters;
}

function sendJson(response: ServerResponse, body: unknown): void {
  response.setHeader('Content-Type', 'application/json').end(JSON.stringify(body));
}

function createPrinterReadServer(reader: PrinterReader): WebSocketServer {
  return new WebSocketServer({noServer: true}).on('connection', socket => {
    socket.on('error', () => socket.terminate());
    socket.on('message', async data => {
      const {id, target} = JSON.parse(data.toString());
      socket.send(JSON.stringify({id, result: await reader.readPrinter(target)}));
    });
  });
}

/** Serves what a browser cannot do itself: the inbox, printer reads and printer discovery. */
export function createDevRoutesPlugin(options: DevRoutesOptions): Plugin {
  const readServer = createPrinterReadServer(options.printers.printerReader);

  function addRoutes({middlewares, httpServer}: ViteDevServer | PreviewServer): void {
    middlewares.use(INBOX_PATH, (_request, response) => sendJson(response, options.messages));
    middlewares.use(DISCOVERY_PATH, (_request, response) =>
      sendJson(response, options.printers.discoveredPrinters),
    );
    middlewares.use(API_PATH, (request, _response, next) =>
      request.headers.cookie?.includes(OFFLINE_COOKIE) ? request.socket.destroy() : next(),
    );
    httpServer?.on('upgrade', (request, socket, head) => {
      if (request.url === PRINTER_READS_PATH) {
        readServer.handleUpgrade(request, socket, head, client => {
          readServer.emit('connection', client);
        });
      }
    });
  }

  return {name: 'dev-routes', configureServer: addRoutes, configurePreviewServer: addRoutes};
}
