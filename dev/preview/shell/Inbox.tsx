import {useEffect, useState, type ReactElement} from 'react';
import {TEST_LOGINS} from '../../demo/testLogins';
import type {MailMessage} from '../../mail/mailMessage';
import {INBOX_PATH} from '../routes';
import {POLL_INTERVAL_MS} from './usePolling';

const VISIBLE_MESSAGE_COUNT = 8;

function useMessages(): MailMessage[] {
  const [messages, setMessages] = useState<MailMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      fetch(INBOX_PATH)
        .then(response => response.json())
        .then(setMessages, () => setMessages([]));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return messages;
}

export function Inbox(): ReactElement {
  const messages = useMessages();
  return (
    <section aria-label="Inbox">
      <h2>Inbox</h2>
      <p>Sign in with any address, or with one of these. The code arrives here.</p>
      {Object.values(TEST_LOGINS).map(({email, description}) => (
        <div className="row" key={email}>
          <code>{email}</code>
          <span>{description}</span>
        </div>
      ))}
      {messages
        .map((message, index) => (
          <details key={index}>
            <summary>
              <span>{message.recipients.join(', ')}</span>
              {message.signInCode ? <code>{message.signInCode}</code> : <b>{message.subject}</b>}
            </summary>
            <pre>{message.text}</pre>
          </details>
        ))
        .slice(-VISIBLE_MESSAGE_COUNT)
        .reverse()}
    </section>
  );
}
