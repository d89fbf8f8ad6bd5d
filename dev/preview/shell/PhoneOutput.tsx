import type {ReactElement} from 'react';
import type {BrowserServices} from '../phone/createBrowserServices';

/** What a phone shows outside the app: notifications and the share sheet. */
export function PhoneOutput({services}: {services: BrowserServices}): ReactElement {
  const {notifications, files} = services;
  const sharedText = files.sharedTexts.at(-1);
  return (
    <>
      <section aria-label="Shown notifications">
        <h2>Shown notifications</h2>
        {notifications.shown.length === 0 && <p>None yet.</p>}
        {notifications.shown
          .map(({title, body, url}, index) => (
            <button
              key={index}
              className="notification"
              onClick={() => notifications.pressNotification(url)}>
              <b>{title}</b>
              {body}
            </button>
          ))
          .reverse()}
      </section>
      {sharedText && (
        <section aria-label="Shared text">
          <h2>Shared text</h2>
          <pre>{sharedText}</pre>
        </section>
      )}
    </>
  );
}
