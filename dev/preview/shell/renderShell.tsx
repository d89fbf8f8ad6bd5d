import {useRef, useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {Controls} from './Controls';
import {Inbox} from './Inbox';
import {OptionGroup} from './OptionGroup';
import {PhoneOutput} from './PhoneOutput';
import './shell.css';
import {usePolling} from './usePolling';

const SIZE_LABELS = {regular: '390 × 844', small: '320 × 568'};

function Shell(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState<keyof typeof SIZE_LABELS>('regular');
  // The fakes have no change events, so each poll renders their current state.
  const refresh = usePolling();
  const services = frameRef.current?.contentWindow?.tonerly?.services;

  return (
    <div className="shell">
      <div className={`phone ${size}`}>
        <iframe ref={frameRef} title="Tonerly" src={location.pathname} />
      </div>
      <div className="panel">
        <h1>Tonerly preview</h1>
        <section>
          <h2>Phone</h2>
          <OptionGroup label="Screen" options={SIZE_LABELS} value={size} onChange={setSize} />
          {services && <Controls services={services} onChange={refresh} />}
        </section>
        <Inbox />
        {services && <PhoneOutput services={services} />}
      </div>
    </div>
  );
}

export function renderShell(rootElement: HTMLElement): void {
  createRoot(rootElement).render(<Shell />);
}
