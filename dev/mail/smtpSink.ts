import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {createEmitter} from '../fakes/createEmitter';
import {LOOPBACK_HOST} from '../ports';
import {waitUntil} from '../waitUntil';
import type {MailMessage} from './mailMessage';

export interface SmtpSink {
  /** The value for the server's `SMTP_URL`. */
  url: string;
  /** Every received message, oldest first. */
  messages: MailMessage[];
  subscribe(listener: (message: MailMessage) => void): () => void;
  getMessagesTo(recipient: string): MailMessage[];
  waitForMessage(recipient: string, subject: RegExp, timeoutMs?: number): Promise<MailMessage>;
  /** Runs `requestCode` and resolves to the sign-in code that `recipient` then receives. */
  captureCode(recipient: string, requestCode: () => Promise<unknown>): Promise<string>;
  stop(): Promise<void>;
}

async function parseMessage(source: Buffer, recipients: string[]): Promise<MailMessage> {
  const {subject = '', text = '', html = null, headers} = await PostalMime.parse(source);
  return {
    recipients,
    subject,
    text,
    html,
    headers: Object.fromEntries(headers.map(({key, value}) => [key, value])),
    signInCode: /\bcode\b/i.test(subject) ? (text.match(/\b\d{6}\b/)?.[0] ?? null) : null,
  };
}

/** Starts a loopback SMTP server that keeps messages in memory and relays nothing. */
export async function startSmtpSink(port = 0): Promise<SmtpSink> {
  const messages: MailMessage[] = [];
  const arrivals = createEmitter<MailMessage>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, session, acknowledge) {
      const recipients = session.envelope.rcptTo.map(({address}) => address);
      buffer(stream)
        .then(source => parseMessage(source, recipients))
        .then(message => {
          messages.push(message);
          arrivals.emit(message);
          acknowledge();
        }, acknowledge);
    },
  });
  // A server process that is killed resets its pooled connections.
  server.on('error', () => {});
  const listener = server.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');

  function getMessagesTo(recipient: string): MailMessage[] {
    return messages.filter(message => message.recipients.includes(recipient.toLowerCase()));
  }

  return {
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    messages,
    subscribe: arrivals.subscribe,
    getMessagesTo,
    waitForMessage: (recipient, subject, timeoutMs) =>
      waitUntil(
        `a message to ${recipient} whose subject matches ${subject}`,
        () => getMessagesTo(recipient).findLast(message => subject.test(message.subject)),
        timeoutMs,
      ),
    async captureCode(recipient, requestCode) {
      const previousCount = getMessagesTo(recipient).length;
      await requestCode();
      return waitUntil(
        `a sign-in code for ${recipient}`,
        () =>
          getMessagesTo(recipient)
            .slice(previousCount)
            .findLast(message => message.signInCode)?.signInCode,
      );
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
